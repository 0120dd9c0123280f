import type { AttemptScore } from '@ttobak/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Column, Icon, Row, Text, Touchable } from '../../components/ui';
import { getTint } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import type { ScoreBand } from '../../constants/scoreBands';
import { getSoundGuide } from '../../content/sounds';
import type { SoundFeedback } from '../../domain/feedback';
import { useTheme, useTranslation } from '../../hooks/useAppearance';
import { usePreferences } from '../../hooks/useStores';
import { usePhonemeSheet } from './usePhonemeSheet';

function SoundTile({
  text,
  label,
  band,
}: {
  text: string;
  label: string;
  band: ScoreBand;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Column accessible aria-label={`${label}: ${text}`} flex={1} align="center" gap="xs">
      <View style={[styles.tile, { backgroundColor: getTint(colors[band]) }]}>
        <Text language="ko" variant="display" size={32} color={band} allowFontScaling={false}>
          {text}
        </Text>
      </View>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {label}
      </Text>
    </Column>
  );
}

interface SoundFixCardProps {
  feedback: SoundFeedback;
  score: AttemptScore;
  isRepeatedFailure: boolean;
}

export function SoundFixCard({
  feedback: { phoneme, heardText, expectedText },
  score,
  isRepeatedFailure,
}: SoundFixCardProps): ReactNode {
  const { t } = useTranslation();
  const showPhonemeSheet = usePhonemeSheet(score);
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  const { jamo, position, errorType, patternTags } = phoneme;
  const advice = getSoundGuide(jamo, position).advice[nativeLang];
  const pattern = patternTags.at(-1);

  return (
    <Card radius={RADIUS.card} contentStyle={styles.content}>
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="subtitle">
          {t('result.fix.title')}
        </Text>
        <Chip color="error" label={t(pattern ? `patterns.${pattern}` : `positions.${position}`)} />
      </Row>
      <Row align="flex-start" style={styles.comparison}>
        {heardText === null ? (
          <SoundTile band="error" text={jamo} label={t('result.fix.unclear')} />
        ) : (
          <SoundTile band="error" text={heardText} label={t('result.fix.heard')} />
        )}
        <View style={styles.arrow}>
          <Icon name="arrow-forward" color="onSurfaceVariant" />
        </View>
        <SoundTile band="success" text={expectedText} label={t('result.fix.expected')} />
      </Row>
      <Column>
        {(errorType === 'omission' || errorType === 'insertion') && (
          <Text weight={600}>{t(`result.fix.${errorType}`, { jamo })}</Text>
        )}
        {isRepeatedFailure && <Text weight={600}>{t('result.fix.anotherWay')}</Text>}
        <Text language={nativeLang}>{isRepeatedFailure ? advice.alternativeCue : advice.cue}</Text>
        <Touchable onPress={() => showPhonemeSheet(phoneme)} style={styles.link}>
          <Text weight={600} color="primary">
            {t('result.fix.showHow')}
          </Text>
          <Icon name="chevron-forward" size={16} color="primary" />
        </Touchable>
      </Column>
    </Card>
  );
}

const TILE_SIZE = 64;

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  comparison: { paddingHorizontal: SPACING.xl },
  tile: {
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  arrow: { height: TILE_SIZE, justifyContent: 'center' },
  link: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
