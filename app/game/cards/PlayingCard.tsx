import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Text } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import { DURATION_MS } from '../../../constants/motion';
import type { CardStatus } from '../../../domain/games/cards';
import type { GameItem } from '../../../domain/games/verdicts';
import { useAppearance } from '../../../hooks/useAppearance';
import { SCENE_COLORS } from '../gameDesigns';
import { Burst } from '../motion/Burst';
import { Shake } from '../motion/Shake';
import { useMountProgress } from '../motion/useMountProgress';
import { MeaningFace, WordFace } from './CardFaces';
import { CARD_COLORS } from './palette';

/** Height divided by width. */
export const CARD_ASPECT_RATIO = 1.6;

const TILT_DEGREES = [-2.5, 1, 2.5, 1.5, -1.5, -2];
const DEAL_INTERVAL_MS = 80;
const DEAL_DISTANCE = 260;
const FLIP_MS = 560;
const PERSPECTIVE = 700;
const BURST_COLORS = [SCENE_COLORS.gold, CARD_COLORS.pink, SCENE_COLORS.white];

interface PlayingCardProps {
  card: GameItem;
  index: number;
  width: number;
  status: CardStatus;
}

export const PlayingCard = memo(function PlayingCard({
  card,
  index,
  width,
  status,
}: PlayingCardProps): ReactNode {
  const { theme, translator } = useAppearance();
  const height = width * CARD_ASPECT_RATIO;
  const isWon = status === 'won';
  const tiltDegrees = TILT_DEGREES[index];
  const deal = useMountProgress(DURATION_MS.slow, index * DEAL_INTERVAL_MS);
  const flip = useDerivedValue<number>(() => withTiming(isWon ? 1 : 0, { duration: FLIP_MS }));

  const dealStyle = useAnimatedStyle(() => ({
    opacity: deal.get(),
    transform: [
      { translateY: (deal.get() - 1) * DEAL_DISTANCE },
      { rotate: `${tiltDegrees + (1 - deal.get()) * 40}deg` },
      { scale: 1 + Math.sin(flip.get() * Math.PI) * 0.16 },
    ],
  }));
  const wordStyle = useAnimatedStyle(() => ({
    opacity: flip.get() < 0.5 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${flip.get() * 180}deg` }],
  }));
  const meaningStyle = useAnimatedStyle(() => ({
    opacity: flip.get() < 0.5 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${(flip.get() - 1) * 180}deg` }],
  }));

  return (
    <Animated.View style={[{ zIndex: status === 'open' ? 0 : 1 }, dealStyle]}>
      <Shake triggerCount={status === 'heard' ? 1 : 0} style={{ width, height }}>
        {isWon && (
          <Burst
            x={width / 2}
            y={height / 2}
            radius={width * 1.1}
            colors={BURST_COLORS}
            delayMs={FLIP_MS / 2}
          />
        )}
        <Animated.View aria-hidden={isWon} style={[StyleSheet.absoluteFill, wordStyle]}>
          <WordFace card={card} width={width} motifIndex={index} />
        </Animated.View>
        <Animated.View aria-hidden={!isWon} style={[StyleSheet.absoluteFill, meaningStyle]}>
          <MeaningFace card={card} width={width} />
        </Animated.View>
        {(status === 'missed' || status === 'heard') && (
          <View
            style={[
              styles.tag,
              { backgroundColor: status === 'heard' ? theme.colors.error : SCENE_COLORS.gold },
            ]}
          >
            <Text variant="label" weight={800} color="onPrimary" align="center">
              {translator.t(`games.cards.${status}`)}
            </Text>
          </View>
        )}
      </Shake>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    left: -SPACING.xs,
    right: -SPACING.xs,
    bottom: '14%',
    padding: SPACING.xs,
    borderRadius: RADIUS.chip,
    boxShadow: '0 2px 8px #00000073',
  },
});
