import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '../../components/illustrations/Artwork';
import { ScoreChangeChip } from '../../components/ScoreChangeChip';
import { Button, Card, Column, Icon, Message, Row, Text, Touchable } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { getScoreChart } from '../../domain/scoreHistory';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';
import { ScoreBars } from './ScoreBars';

function EmptyChartCard({ hasOlderAttempts }: { hasOlderAttempts: boolean }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  return (
    <Card radius={RADIUS.card}>
      <Message
        artwork={<Artwork name="emptyChart" size={120} />}
        titleVariant="subtitle"
        title={t(`progress.chart.empty.${hasOlderAttempts ? 'title' : 'firstTitle'}`)}
        body={t('progress.chart.empty.body')}
      />
      <Button
        label={t('progress.chart.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Learn' })}
      />
    </Card>
  );
}

export function ChartCard(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  const { progress, today } = useProgress((state) => state);
  const { days, meanTotal, trend } = getScoreChart(progress, today);
  if (meanTotal === null) return <EmptyChartCard hasOlderAttempts={progress.attemptCount > 0} />;

  const latestPractisedDate = days.findLast((day) => day.meanTotal !== null)?.date ?? today;

  function openAttempts(date: string): void {
    navigation.navigate('Attempts', { date });
  }

  return (
    <Card radius={RADIUS.card} contentStyle={styles.content}>
      <Row>
        <Column accessible flex={1}>
          <Text variant="label" color="onSurfaceVariant">
            {t('progress.chart.title')}
          </Text>
          <Text language="en" variant="display" size={30}>
            {Math.round(meanTotal)}
          </Text>
        </Column>
        {trend !== null && <ScoreChangeChip change={trend} />}
      </Row>
      <ScoreBars days={days} onSelectDate={openAttempts} />
      <Touchable
        aria-label={t('progress.chart.openAttempts')}
        onPress={() => openAttempts(latestPractisedDate)}
        style={styles.link}
      >
        <Column flex={1}>
          <Text weight={600} color="primary">
            {t('progress.chart.openAttempts')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="primary" />
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
}));
