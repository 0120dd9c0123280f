import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, Touchable } from '../../components/ui';
import { getTint } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { createStylesHook, useTheme, useTranslation } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { ModelAudio } from '../../hooks/useModelAudio';

const IDLE_RING_SCALE = 0.85;

interface ReplayButtonProps {
  playback: ModelAudio['playback'];
  onPress: () => void;
}

/** Its ring widens while the word plays. */
export function ReplayButton({ playback, onPress }: ReplayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const size = useIsCompactScreen() ? 72 : 124;
  const ringScale = useAnimatedFraction(playback?.status === 'playing' ? 1 : IDLE_RING_SCALE);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: ringScale.get() }] }));
  return (
    <Touchable aria-label={t('listening.replay')} onPress={onPress} style={{ padding: size / 5 }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, ringStyle]} />
      <View style={[styles.circle, { width: size, height: size }]}>
        {playback?.status === 'loading' ? (
          <ActivityIndicator size="large" color={colors.onPrimary} />
        ) : (
          <Icon name="volume-high" size={size / 2} color="onPrimary" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: { borderRadius: RADIUS.full, backgroundColor: getTint(colors.primary) },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
