import type { PhonemePosition } from '@ttobak/korean';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Airflow } from './Airflow';
import { VIEW_BOX_SIZE } from './anatomy';
import { getArticulation } from './articulations';
import { Glide } from './Glide';
import { LipInset } from './LipInset';
import { ConstrictionMarker, HoldMarker, TensionMarker } from './Markers';
import { PALETTE } from './palette';
import { VocalTract } from './VocalTract';

const CORNER_RADIUS_RATIO = 0.11;

interface MouthDiagramProps {
  /** A sound of the spoken form: one of the 18 initials, 21 vowels or 7 finals. */
  jamo: string;
  position: PhonemePosition;
  size: number;
  accessibilityLabel: string;
}

/** A side section of the mouth making one sound, on its own dark square panel. */
export const MouthDiagram = memo(function MouthDiagram({
  jamo,
  position,
  size,
  accessibilityLabel,
}: MouthDiagramProps): ReactElement {
  const articulation = getArticulation(jamo, position);
  const { airflow, constriction, isTense, onglide, tongue } = articulation;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.panel,
        { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO },
      ]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <VocalTract articulation={articulation} />
        {airflow && <Airflow kind={airflow} posture={articulation} />}
        {constriction && <ConstrictionMarker {...constriction} />}
        {isTense && <TensionMarker />}
        {onglide && <Glide start={onglide.tongue} end={tongue} />}
        {position === 'medial' && <LipInset articulation={articulation} />}
        {position === 'final' && <HoldMarker />}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { backgroundColor: PALETTE.panel, overflow: 'hidden' },
});
