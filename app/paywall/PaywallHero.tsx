import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScreenHero } from '../../components/ScreenHero';
import { Column } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { useEntitlement } from '../../hooks/useStores';

export function PaywallHero({ isCondensed }: { isCondensed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const variant = useEntitlement(({ isPlus }) => (isPlus ? 'active' : 'offer'));
  return (
    <Column justify="center" style={{ flexGrow: 1 }}>
      <ScreenHero
        artwork="plus"
        artworkSize={height / (isCondensed ? 7 : 5)}
        title={t(`paywall.hero.${variant}.title`)}
        body={t(`paywall.hero.${variant}.body`)}
        isCondensed={isCondensed}
      />
    </Column>
  );
}
