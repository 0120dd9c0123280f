import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { RADIUS } from '../../../constants/layout';
import { Aircraft } from '../Aircraft';
import { SCENE_COLORS } from '../gameDesigns';
import { SceneText } from '../SceneText';

export const PLANE_SIZE = 116;

/** A diving plane with its syllable on a sign. */
export function EnemyPlane({
  syllable,
  isTarget,
}: {
  syllable: string;
  isTarget: boolean;
}): ReactNode {
  return (
    <>
      <View style={[styles.sign, isTarget && styles.targetSign]}>
        <SceneText text={syllable} size={34} color={SCENE_COLORS.ink} />
      </View>
      <Svg width={66} height={66} viewBox="-34 -34 68 68">
        <G transform="rotate(180)">
          <Aircraft side="enemy" />
        </G>
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  sign: {
    zIndex: 1,
    width: 60,
    height: 54,
    marginBottom: -5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: SCENE_COLORS.white,
  },
  targetSign: { backgroundColor: SCENE_COLORS.gold, boxShadow: `0 0 18px ${SCENE_COLORS.gold}80` },
});
