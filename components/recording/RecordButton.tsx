import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { getTint } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { SPRING } from '../../constants/motion';
import { useAppearance } from '../../hooks/useAppearance';
import { useServices } from '../../hooks/useServices';
import type { RecordingStatus } from '../../hooks/useSpeechScoring';
import { Icon } from '../ui';

const LEVEL_POLL_INTERVAL_MS = 100;
const HALO_WIDTH = 9;
/** A thumb drifts while its owner speaks; that must not end the recording. */
const PRESS_RETENTION_OFFSET = 400;

interface RecordButtonProps {
  /** `scoring` shows a spinner and ignores presses. */
  status: RecordingStatus;
  isDisabled: boolean;
  onStart: () => void;
  onStop: () => void;
  size?: number;
}

/** Hold to record. With a screen reader, one activation starts and the next stops. */
export function RecordButton({
  status,
  isDisabled,
  onStart,
  onStop,
  size = 84,
}: RecordButtonProps): ReactNode {
  const { theme, translator, playHaptic } = useAppearance();
  const { recorder } = useServices();
  const isMotionReduced = useReducedMotion();
  const haloScale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }));
  const isActive = status === 'starting' || status === 'recording';
  const isBlocked = isDisabled || status === 'scoring';
  const label = translator.t(isActive ? 'recording.stop' : 'recording.record');
  const fillColor = theme.colors[isDisabled ? 'progressTrack' : 'primary'];

  useEffect(() => {
    if (status !== 'recording' || isMotionReduced) return;
    const timer = setInterval(
      () => haloScale.set(withSpring(1.08 + recorder.getLevel() * 0.25, SPRING.press)),
      LEVEL_POLL_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      haloScale.set(1);
    };
  }, [haloScale, isMotionReduced, recorder, status]);

  function startRecording(): void {
    playHaptic('impact');
    onStart();
  }

  function toggleRecording(): void {
    if (isActive) onStop();
    else if (!isBlocked) startRecording();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={status === 'scoring'}
      // TalkBack's double tap is the `activate` action, and VoiceOver's is `onAccessibilityTap`.
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={toggleRecording}
      onAccessibilityTap={toggleRecording}
      disabled={isBlocked}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={startRecording}
      onPressOut={onStop}
      style={styles.target}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.circle,
          { backgroundColor: getTint(fillColor) },
          haloStyle,
        ]}
      />
      <View
        style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: getTint(fillColor) }]}
      />
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: fillColor },
          isActive && styles.pressed,
        ]}
      >
        {status === 'scoring' ? (
          <ActivityIndicator size="large" color={theme.colors.onPrimary} />
        ) : (
          <Icon
            name={isDisabled ? 'mic-off' : 'mic'}
            size={size * 0.45}
            color={isDisabled ? 'onSurfaceVariant' : 'onPrimary'}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', padding: HALO_WIDTH, borderRadius: RADIUS.full },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  pressed: { transform: [{ scale: 0.94 }] },
});
