import type { ReactNode } from 'react';

import { RADIUS } from '../constants/layout';
import { countDaysUntilReport, REPORT_DAY } from '../domain/monthReport';
import { useTranslation } from '../hooks/useAppearance';
import { useProgress } from '../hooks/useStores';
import { Artwork } from './illustrations/Artwork';
import { Card, Column, ProgressBar, Row, Text } from './ui';

/** Shown until the Day 30 report exists. */
export function ReportCountdown(): ReactNode {
  const { t } = useTranslation();
  const remainingDayCount = useProgress(({ progress, today }) =>
    countDaysUntilReport(progress, today),
  );
  return (
    <Card radius={RADIUS.card}>
      <Row gap="md">
        <Artwork name="report" size={64} />
        <Column accessible flex={1} gap="xs">
          <Text variant="subtitle">
            {t('progress.report.countdown', { count: remainingDayCount })}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('progress.report.preview')}
          </Text>
        </Column>
      </Row>
      <ProgressBar fraction={1 - remainingDayCount / REPORT_DAY} />
    </Card>
  );
}
