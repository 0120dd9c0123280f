import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../hooks/useAppearance';
import { formatScoreChange } from './formatScoreChange';
import { Chip } from './ui';

export function ScoreChangeChip({ change }: { change: number }): ReactNode {
  const { t } = useTranslation();
  const points = Math.round(change);
  const label = formatScoreChange(change);
  const trendIcon = points > 0 ? 'trending-up' : 'trending-down';
  return (
    <View accessible aria-label={t('progress.chart.change', { change: label })}>
      <Chip
        label={label}
        color={points > 0 ? 'success' : 'onSurfaceVariant'}
        icon={points === 0 ? undefined : trendIcon}
      />
    </View>
  );
}
