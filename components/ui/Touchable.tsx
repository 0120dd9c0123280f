import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useAppearance } from '../../hooks/useAppearance';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: minimum touch size, pressed opacity and a selection haptic. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const { playHaptic } = useAppearance();
  return (
    <Pressable
      role="button"
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.72 },
});
