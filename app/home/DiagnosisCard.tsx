import type { ReactNode } from 'react';

import {
  Card,
  Column,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { PATTERN_GLYPHS } from '../../constants/patternGlyphs';
import { getScoreBand } from '../../constants/scoreBands';
import { DIAGNOSIS_ATTEMPT_COUNT, getDiagnosis, type PatternStat } from '../../domain/diagnosis';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';

function WeakPatternRow({ pattern, meanScore }: PatternStat): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const band = getScoreBand(meanScore);
  const name = t(`patterns.${pattern}`);
  const score = Math.round(meanScore);
  return (
    <Touchable
      aria-label={t('home.diagnosis.pattern', { name, score })}
      onPress={() => navigation.navigate('Pattern', { pattern })}
    >
      <Row gap="md">
        <IconTile glyph={PATTERN_GLYPHS[pattern]} color={band} />
        <Column flex={1} gap="xs">
          <Row>
            <Column flex={1}>
              <Text variant="subtitle">{name}</Text>
            </Column>
            <Text variant="subtitle" color={band}>
              {score}
            </Text>
          </Row>
          <ProgressBar fraction={meanScore / 100} color={band} height={5} />
        </Column>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Row>
    </Touchable>
  );
}

export function DiagnosisCard(): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress((state) => state.progress);
  const diagnosis = getDiagnosis(progress);

  if (diagnosis.status === 'ready') {
    return (
      <Card radius={RADIUS.card} contentStyle={{ gap: SPACING.sm }}>
        <Text role="heading" variant="label" color="onSurfaceVariant">
          {t('home.diagnosis.title')}
        </Text>
        {diagnosis.weakestStats.map((stat) => (
          <WeakPatternRow key={stat.pattern} {...stat} />
        ))}
      </Card>
    );
  }

  const message =
    diagnosis.status === 'needsAttempts'
      ? t('home.diagnosis.needsAttempts', { count: diagnosis.remainingAttemptCount })
      : t('home.diagnosis.needsSamples', {
          patterns: diagnosis.neededPatterns.map((pattern) => t(`patterns.${pattern}`)).join(' · '),
        });
  return (
    <Card radius={RADIUS.card}>
      <Row gap="md">
        <IconTile icon="analytics" size={46} />
        <Column flex={1} gap="xs">
          <Text variant="subtitle">{message}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('home.diagnosis.explanation')}
          </Text>
        </Column>
      </Row>
      {diagnosis.status === 'needsAttempts' && (
        <ProgressBar fraction={progress.attemptCount / DIAGNOSIS_ATTEMPT_COUNT} />
      )}
    </Card>
  );
}
