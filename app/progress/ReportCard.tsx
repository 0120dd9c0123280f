import type { ReactNode } from 'react';

import { Artwork } from '../../components/illustrations/Artwork';
import { Card, Column, Icon, Row, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import type { MonthReport } from '../../domain/progress';
import { useTheme, useTranslation } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';

export function ReportCard({ report }: { report: MonthReport }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { primaryGradient } = useTheme();
  const figures = [
    t('progress.report.checkCount', { count: report.checks }),
    t('progress.report.graduatedCount', { count: report.graduated.length }),
  ];
  return (
    <Card
      gradient={primaryGradient}
      radius={RADIUS.card}
      onPress={() => navigation.navigate('Report')}
    >
      <Row gap="md">
        <Artwork name="medal" size={52} />
        <Column flex={1}>
          <Text variant="title" size={17} color="onPrimary">
            {t('progress.report.ready')}
          </Text>
          <Text variant="caption" color="onPrimary">
            {figures.join(' · ')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="onPrimary" />
      </Row>
    </Card>
  );
}
