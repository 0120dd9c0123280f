import type { ReactNode } from 'react';

import { FeatureRow } from '../../components/FeatureRow';
import { formatScoreChange } from '../../components/formatScoreChange';
import { Card } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import type { MonthReport } from '../../domain/progress';
import { useTranslation } from '../../hooks/useAppearance';

/** Explains the image's figures, in the learner's theme and text size. */
export function ReportDetails({ report }: { report: MonthReport }): ReactNode {
  const { t } = useTranslation();
  const { checks, scoreDelta, graduated } = report;
  const graduatedNames = graduated.map((pattern) => t(`patterns.${pattern}`)).join(' · ');

  return (
    <Card radius={RADIUS.card}>
      <FeatureRow
        icon="mic"
        color="reward"
        title={t('progress.report.checkCount', { count: checks })}
        body={t('progress.report.checksBody')}
      />
      {scoreDelta === null ? (
        <FeatureRow
          icon="stats-chart"
          title={t('progress.report.noChange')}
          body={t('progress.report.noChangeBody')}
        />
      ) : (
        <FeatureRow
          icon="stats-chart"
          title={t('progress.chart.change', { change: formatScoreChange(scoreDelta) })}
          body={t('progress.report.changeBody')}
        />
      )}
      <FeatureRow
        icon="school"
        color="success"
        title={t('progress.report.graduatedCount', { count: graduated.length })}
        body={graduated.length > 0 ? graduatedNames : t('progress.report.noGraduation')}
      />
    </Card>
  );
}
