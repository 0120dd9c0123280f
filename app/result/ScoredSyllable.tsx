import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text, Touchable } from '../../components/ui';
import { getTint } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { getScoreBand, type ScoreBand } from '../../constants/scoreBands';
import { useTheme, useTranslation } from '../../hooks/useAppearance';

const UNDERLINE_WIDTH = 30;

/** Solid, dashed and dotted: the band's cue for learners who cannot tell the colours apart. */
const DASH_ARRAYS: Record<ScoreBand, number[]> = {
  success: [UNDERLINE_WIDTH, 1],
  warning: [8, 3],
  error: [2.5, 3],
};

interface ScoredSyllableProps {
  text: string;
  score: number;
  fontSize: number;
  isHighlighted: boolean;
  onPress: () => void;
}

export function ScoredSyllable({
  text,
  score,
  fontSize,
  isHighlighted,
  onPress,
}: ScoredSyllableProps): ReactNode {
  const { t } = useTranslation();
  const band = getScoreBand(score);
  const color = useTheme().colors[band];
  return (
    <Touchable
      aria-label={t('result.scoreOf', { text, score })}
      onPress={onPress}
      style={[styles.syllable, isHighlighted && { backgroundColor: getTint(color) }]}
    >
      <Text language="ko" variant="display" size={fontSize} color={band} allowFontScaling={false}>
        {text}
      </Text>
      <Svg width={UNDERLINE_WIDTH} height={6}>
        <Line
          x1={0}
          x2={UNDERLINE_WIDTH}
          y1={2}
          y2={2}
          stroke={color}
          strokeWidth={2.5}
          strokeDasharray={DASH_ARRAYS[band]}
        />
      </Svg>
      <Text variant="label" size={12} language="en" color={band}>
        {score}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  syllable: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.chip },
});
