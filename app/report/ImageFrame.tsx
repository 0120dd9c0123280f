import { type ReactNode, type RefObject, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native';

import { THEMES } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { AppearanceContext, useAppearance } from '../../hooks/useAppearance';

const LAYOUT_SIZE = 400;

interface ImageFrameProps {
  /** Receives the view to capture, which has square corners. */
  imageRef: RefObject<ViewInstance | null>;
  children: ReactNode;
}

/**
 * Lays `children` out in a fixed square, theme and text size, then scales them to fit the window,
 * so that the shared image is the same on every phone.
 */
export function ImageFrame({ imageRef, children }: ImageFrameProps): ReactNode {
  const appearance = useAppearance();
  const fixedAppearance = useMemo(
    () => ({ ...appearance, theme: THEMES.dark, textScale: 1 }),
    [appearance],
  );
  const size = Math.min(LAYOUT_SIZE, Math.floor(useWindowDimensions().width) - 2 * SPACING.lg);

  return (
    <View style={styles.frame}>
      <View
        ref={imageRef}
        collapsable={false}
        style={[styles.image, { width: size, height: size }]}
      >
        <View style={[styles.layout, { transform: [{ scale: size / LAYOUT_SIZE }] }]}>
          <AppearanceContext value={fixedAppearance}>{children}</AppearanceContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  image: { alignItems: 'center', justifyContent: 'center' },
  layout: { width: LAYOUT_SIZE, height: LAYOUT_SIZE },
});
