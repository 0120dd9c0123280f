import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleIn } from '../../../components/ui';
import { SCRIM_COLOR } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppearance } from '../../../hooks/useAppearance';
import { SCENE_COLORS } from '../gameDesigns';
import { SceneText } from '../SceneText';
import { useTimeout } from './useTimeout';

const START_COUNT = 3;
const STEP_MS = 700;

function CountdownStep({ count, onEnd }: { count: number; onEnd: () => void }): ReactNode {
  const { playHaptic } = useAppearance();
  useEffect(() => playHaptic('impact'), [playHaptic]);
  useAnnouncement(`${count}`);
  useTimeout(onEnd, STEP_MS);
  return (
    <ScaleIn>
      <View style={styles.disc}>
        <SceneText text={`${count}`} size={84} color={SCENE_COLORS.ink} />
      </View>
    </ScaleIn>
  );
}

export function Countdown({ onEnd }: { onEnd: () => void }): ReactNode {
  const [count, setCount] = useState(START_COUNT);
  return (
    <View style={styles.scrim}>
      <CountdownStep
        key={count}
        count={count}
        onEnd={count > 1 ? () => setCount(count - 1) : onEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SCRIM_COLOR,
    pointerEvents: 'none',
  },
  disc: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: SCENE_COLORS.gold,
    boxShadow: `0 0 0 14px ${SCENE_COLORS.gold}38`,
  },
});
