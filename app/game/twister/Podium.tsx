import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, ScaleIn, Text } from '../../../components/ui';
import { RADIUS } from '../../../constants/layout';
import { getTwisterRuns } from '../../../domain/gameResults';
import { useTranslation } from '../../../hooks/useAppearance';
import { useProgress } from '../../../hooks/useStores';
import { SCENE_COLORS } from '../gameDesigns';
import { SceneText } from '../SceneText';
import { formatDuration } from './formatDuration';

/** From left to right. */
const STEPS = [
  { rank: 2, height: 52, gradient: ['#EDF1F7', '#A9B3C4'] },
  { rank: 1, height: 74, gradient: ['#FFE49A', '#E0A52B'] },
  { rank: 3, height: 36, gradient: ['#F2BC92', '#C47C48'] },
] as const;

interface PodiumProps {
  twisterId: string;
  highlightedRank?: number | null;
}

/** The learner's three most fluent runs of one twister. */
export function Podium({ twisterId, highlightedRank }: PodiumProps): ReactNode {
  const translator = useTranslation();
  const progress = useProgress((state) => state.progress);
  const runs = getTwisterRuns(progress, twisterId).map(({ fluency, durationMs }) => ({
    fluency,
    duration: formatDuration(durationMs, translator),
  }));

  return (
    <Row align="flex-end" style={styles.podium}>
      {STEPS.map(({ rank, height, gradient }) => {
        const run = runs.at(rank - 1);
        const isHighlighted = rank === highlightedRank;
        return (
          <Column
            key={rank}
            flex={1}
            align="center"
            accessible
            aria-hidden={!run}
            aria-label={run && translator.t('games.twister.run', { rank, ...run })}
          >
            {isHighlighted && (
              <ScaleIn>
                <Icon name="star" color="reward" />
              </ScaleIn>
            )}
            {run ? (
              <>
                <Text
                  variant="title"
                  color={isHighlighted ? 'reward' : 'onSurface'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {run.fluency}
                </Text>
                <Text variant="caption" size={12} align="center">
                  {run.duration}
                </Text>
              </>
            ) : (
              <Icon name="trophy-outline" color="onSurfaceVariant" />
            )}
            <LinearGradient colors={gradient} style={[styles.step, { height }]}>
              <SceneText text={`${rank}`} size={22} color={SCENE_COLORS.ink} />
            </LinearGradient>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { width: '100%', maxWidth: 280, alignSelf: 'center', gap: 2 },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 4,
    borderTopLeftRadius: RADIUS.chip,
    borderTopRightRadius: RADIUS.chip,
  },
});
