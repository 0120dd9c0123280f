import { CameraView } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GAME_DESIGNS } from '../gameDesigns';

/** Keeps the header and the prompt readable over any picture, and the face clear. */
const SCRIM_COLORS = ['#170F30F0', '#170F30C0', '#170F3000', '#170F3000', '#170F30F0'] as const;
const SCRIM_LOCATIONS = [0, 0.13, 0.3, 0.66, 0.92] as const;

interface CameraBackgroundProps {
  /** False unmounts the camera, which releases it on both platforms. */
  isActive: boolean;
  onError: () => void;
}

/** The front camera as a mirror. No frame is captured. */
export function CameraBackground({ isActive, onError }: CameraBackgroundProps): ReactNode {
  return (
    <>
      <LinearGradient colors={GAME_DESIGNS.ar.gradient} style={StyleSheet.absoluteFill} />
      {isActive && (
        <CameraView
          testID="camera"
          facing="front"
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
