import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, ScaleIn, Text } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import { getScoreBand } from '../../../constants/scoreBands';
import type { Verdict } from '../../../domain/games/verdicts';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppearance } from '../../../hooks/useAppearance';
import type { TranslationKey } from '../../../locales/translator';
import { useTimeout } from './useTimeout';

const MIN_PERFECT_SCORE = 95;
const PASS_DISPLAY_MS = 1400;
const MISS_DISPLAY_MS = 2800;

export function getVerdictDisplayMs({ mistake }: Verdict): number {
  return mistake ? MISS_DISPLAY_MS : PASS_DISPLAY_MS;
}

function getPraiseKey(score: number): TranslationKey {
  if (score >= MIN_PERFECT_SCORE) return 'games.praise.perfect';
  return getScoreBand(score) === 'success' ? 'games.praise.great' : 'games.praise.good';
}

/** Briefly shows the points of a pass or the wrong sound of a miss, with a haptic. */
export function VerdictToast({ verdict }: { verdict: Verdict }): ReactNode {
  const { theme, translator, playHaptic } = useAppearance();
  const [isVisible, setIsVisible] = useState(true);
  const { mistake, score } = verdict;
  const tone = mistake ? 'error' : 'success';
  const message = mistake
    ? translator.t(`games.mistakes.${mistake.kind}`, mistake)
    : `${translator.t(getPraiseKey(score))} +${score}`;

  useEffect(() => playHaptic(tone), [playHaptic, tone]);
  useAnnouncement(message);
  useTimeout(() => setIsVisible(false), getVerdictDisplayMs(verdict));
  if (!isVisible) return null;

  return (
    <ScaleIn>
      <Row style={[styles.toast, { backgroundColor: theme.colors[tone] }]}>
        <Icon name={mistake ? 'close-circle' : 'sparkles'} size={20} color="onPrimary" />
        <Text variant="title" size={16} color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </Row>
    </ScaleIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    boxShadow: '0 4px 14px #00000066',
  },
  message: { flexShrink: 1 },
});
