import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleIn, Text } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import { SCENE_COLORS } from '../gameDesigns';

/** An announcement across the lower part of its parent. */
export function Ribbon({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.position}>
      <ScaleIn>
        <View style={styles.ribbon}>
          <Text variant="headline" style={styles.text}>
            {text}
          </Text>
        </View>
      </ScaleIn>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: '56%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  ribbon: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
    backgroundColor: SCENE_COLORS.gold,
    boxShadow: '0 6px 18px #00000073',
    transform: [{ rotate: '-4deg' }],
  },
  text: { color: SCENE_COLORS.ink },
});
