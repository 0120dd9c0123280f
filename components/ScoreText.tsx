import type { ReactNode } from 'react';

import { getScoreBand } from '../constants/scoreBands';
import { Text, type TextProps } from './ui/Text';

/** A rounded score in the colour of its band, or a dash when `score` is null. */
export function ScoreText({
  score,
  ...textProps
}: TextProps & { score: number | null }): ReactNode {
  const color = score === null ? 'onSurfaceVariant' : getScoreBand(score);
  return (
    <Text language="en" weight={800} color={color} {...textProps}>
      {score === null ? '–' : Math.round(score)}
    </Text>
  );
}
