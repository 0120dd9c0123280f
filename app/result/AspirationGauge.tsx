import { MAX_TENSE_VOICE_ONSET_TIME_MS, type PhonemeScore } from '@ttobak/api';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row, Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { getAspirationVerdict } from '../../domain/feedback';
import { createStylesHook, useTheme, useTranslation } from '../../hooks/useAppearance';

const SCALE_END_MS = 110;
const MARKER_WIDTH = 64;
const MARKER_SIZE = 20;

const VERDICT_COLORS = {
  correct: 'success',
  borderline: 'onSurfaceVariant',
  tooLong: 'error',
  tooShort: 'error',
} as const;

interface AspirationGaugeProps {
  phoneme: PhonemeScore;
  voiceOnsetTimeMs: number;
}

/** Two zones, because lax and aspirated stops overlap in native speech: tense, and the rest. */
export function AspirationGauge({ phoneme, voiceOnsetTimeMs }: AspirationGaugeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isTenseExpected = phoneme.patternTags.includes('tense');
  const verdict = getAspirationVerdict(phoneme, voiceOnsetTimeMs);
  const markerPercent = clamp((voiceOnsetTimeMs / SCALE_END_MS) * 100, 4, 96);

  return (
    <Column
      accessible
      aria-label={`${t('result.gauge.title')}: ${t(`result.gauge.${verdict}`)}`}
      gap="sm"
      style={styles.panel}
    >
      <Row isWrapping justify="space-between">
        <Text weight={600}>{t('result.gauge.title')}</Text>
        <Text variant="label" color={VERDICT_COLORS[verdict]}>
          {t(`result.gauge.${verdict}`)}
        </Text>
      </Row>
      <View style={styles.track}>
        <View
          style={[
            styles.zone,
            { flex: MAX_TENSE_VOICE_ONSET_TIME_MS },
            isTenseExpected && styles.expectedZone,
          ]}
        />
        <View
          style={[
            styles.zone,
            { flex: SCALE_END_MS - MAX_TENSE_VOICE_ONSET_TIME_MS },
            !isTenseExpected && styles.expectedZone,
          ]}
        />
        <View style={[styles.marker, { left: `${markerPercent}%` }]}>
          <Text variant="label" size={12} allowFontScaling={false}>
            {t('result.gauge.you')}
          </Text>
          <View style={[styles.markerDot, { backgroundColor: colors[VERDICT_COLORS[verdict]] }]} />
        </View>
      </View>
      <Row isWrapping justify="space-between">
        <Text variant="label" color={isTenseExpected ? 'success' : 'onSurfaceVariant'}>
          {t('result.gauge.tenseZone')}
        </Text>
        <Text variant="label" color={isTenseExpected ? 'onSurfaceVariant' : 'success'}>
          {t('result.gauge.otherZone')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { padding: 14, borderRadius: RADIUS.control, backgroundColor: colors.surfaceHigh },
  track: { flexDirection: 'row', gap: SPACING.xs, marginTop: 18 },
  zone: { height: 10, borderRadius: RADIUS.full, backgroundColor: colors.progressTrack },
  expectedZone: { backgroundColor: colors.success },
  marker: {
    position: 'absolute',
    bottom: -5,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    alignItems: 'center',
  },
  markerDot: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surfaceHigh,
  },
}));
