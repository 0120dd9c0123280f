import type { ReactNode } from 'react';

import { ReportCountdown } from '../../components/ReportCountdown';
import { Chip, Row, Screen, Text } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { ChartCard } from './ChartCard';
import { PatternsCard } from './PatternsCard';
import { PlanCard } from './PlanCard';
import { ReportCard } from './ReportCard';
import { StatTiles } from './StatTiles';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const { bestStreak, monthReport, weeklyPlan } = useProgress((state) => state.progress);
  return (
    <Screen>
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="headline">
          {t('tabs.progress')}
        </Text>
        {bestStreak > 0 && (
          <Chip
            icon="trophy"
            color="reward"
            label={t('progress.stats.bestStreak', { count: bestStreak })}
          />
        )}
      </Row>
      <StatTiles />
      <ChartCard />
      <PatternsCard />
      {monthReport ? <ReportCard report={monthReport} /> : <ReportCountdown />}
      {weeklyPlan && <PlanCard plan={weeklyPlan} />}
    </Screen>
  );
}
