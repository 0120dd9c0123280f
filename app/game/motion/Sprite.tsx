import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

interface SpriteProps {
  size: number;
  style?: ComponentProps<typeof Animated.View>['style'];
  children?: ReactNode;
}

/** A square centred on its parent's top left corner, so that a translation positions its centre. */
export function Sprite({ size, style, children }: SpriteProps): ReactNode {
  const frame = { width: size, height: size, left: -size / 2, top: -size / 2 };
  return <Animated.View style={[styles.sprite, frame, style]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  sprite: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
