import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTint } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import type { PlanStepStatus } from '../domain/weeklyPlan';
import { createStylesHook } from '../hooks/useAppearance';
import { Icon, Text } from './ui';

const MARKER_SIZE = 32;

interface PlanStepMarkerProps {
  /** From 1. */
  stepNumber: number;
  state: PlanStepStatus['state'];
}

export function PlanStepMarker({ stepNumber, state }: PlanStepMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, styles[state]]}>
      {state === 'done' ? (
        <Icon name="checkmark" size={20} color="success" />
      ) : (
        <Text
          language="en"
          weight={800}
          color={state === 'active' ? 'onPrimary' : 'onSurfaceVariant'}
          allowFontScaling={false}
        >
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  done: { backgroundColor: getTint(colors.success) },
  active: { backgroundColor: colors.primary },
  locked: { borderWidth: 2, borderColor: colors.progressTrack },
}));
