import { range } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useAppearance';
import { useServices } from '../../hooks/useServices';

const BAR_COUNT = 28;
const BAR_WIDTH = 4;
const METER_HEIGHT = 44;
const POLL_INTERVAL_MS = 80;

/** Mount it while recording. It polls the recorder itself, so no parent renders for a sample. */
export function LevelMeter(): ReactNode {
  const { colors } = useTheme();
  const { recorder } = useServices();
  const [levels, setLevels] = useState<number[]>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      const level = recorder.getLevel();
      setLevels((previousLevels) => [...previousLevels, level].slice(-BAR_COUNT));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  return (
    <View aria-hidden style={styles.meter}>
      {range(BAR_COUNT).map((index) => {
        const height = Math.max(BAR_WIDTH, (levels.at(index) ?? 0) * METER_HEIGHT);
        const backgroundColor = index < levels.length ? colors.primary : colors.progressTrack;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: BAR_WIDTH,
  },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.full },
});
