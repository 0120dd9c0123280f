import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { DevServices } from '../services/createDevServices';
import { COLORS } from './colors';

const VISIBLE_DURATION_MS = 6000;

export function ApproximateScoreLabel({
  localScores,
}: Pick<DevServices, 'localScores'>): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { scoreCount } = useStore(localScores);
  const [expiredScoreCount, setExpiredScoreCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredScoreCount(scoreCount), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [scoreCount]);

  if (scoreCount === expiredScoreCount) return null;
  return (
    <View testID="dev-overlay" style={[styles.label, { bottom: insets.bottom }]}>
      <Text style={styles.text}>Approximate score: local assessor</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: 8,
    backgroundColor: COLORS.accent,
    pointerEvents: 'none',
  },
  text: { color: COLORS.onAccent, fontSize: 11, fontWeight: '600' },
});
