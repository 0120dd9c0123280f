import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Icon, Row } from '../../../components/ui';
import { useTranslation } from '../../../hooks/useAppearance';
import { Shake } from '../motion/Shake';

export function Lives({ count, maxCount }: { count: number; maxCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Shake triggerCount={maxCount - count}>
      <Row accessible aria-label={t('games.lives', { count })} gap="xs">
        {range(maxCount).map((index) =>
          index < count ? (
            <Icon key={index} name="heart" size={24} color="error" />
          ) : (
            <Icon key={index} name="heart-outline" size={24} color="onSurfaceVariant" />
          ),
        )}
      </Row>
    </Shake>
  );
}
