import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ScaleIn } from '../../../components/ui';
import { getTint } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import type { GameId } from '../../../domain/events';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { GAME_DESIGNS } from '../gameDesigns';
import { GameIcon } from '../GameIcon';
import { getOscillation } from '../motion/getOscillation';
import { useLoopPhase } from '../motion/useLoopPhase';

const FLOAT_PERIOD_MS = 3200;

/** The game's icon, floating in two rings of its accent colour. */
export function GameEmblem({ game }: { game: GameId }): ReactNode {
  const size = useIsCompactScreen() ? 60 : 128;
  const phase = useLoopPhase(FLOAT_PERIOD_MS);
  const floatStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getOscillation(phase.get()) * size * 0.04 }],
  }));
  const ring = { padding: size * 0.17, backgroundColor: getTint(GAME_DESIGNS[game].accentColor) };
  return (
    <ScaleIn>
      <View style={[styles.ring, ring]}>
        <View style={[styles.ring, ring]}>
          <Animated.View style={floatStyle}>
            <GameIcon game={game} size={size} />
          </Animated.View>
        </View>
      </View>
    </ScaleIn>
  );
}

const styles = StyleSheet.create({ ring: { borderRadius: RADIUS.full } });
