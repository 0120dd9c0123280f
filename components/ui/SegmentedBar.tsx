import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';

const MAX_WIDELY_SPACED_SEGMENT_COUNT = 8;

/** One segment for each colour. Fills the free width of a row. */
export function SegmentedBar({ segmentColors }: { segmentColors: string[] }): ReactNode {
  const gap = segmentColors.length > MAX_WIDELY_SPACED_SEGMENT_COUNT ? 2 : 4;
  return (
    <View aria-hidden style={[styles.bar, { gap }]}>
      {segmentColors.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row' },
  segment: { flex: 1, height: 7, borderRadius: RADIUS.full },
});
