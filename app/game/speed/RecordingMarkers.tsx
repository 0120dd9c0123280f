import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, ScaleIn } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import type { SpeedRecording } from '../../../domain/games/speed';
import { isPassed, type Verdict } from '../../../domain/games/verdicts';
import { SCENE_COLORS } from '../gameDesigns';

const MAX_MARKER_COUNT = 9;

function RecordingMarker({ verdict }: { verdict: Verdict | null }): ReactNode {
  if (!verdict) return <Icon name="ellipsis-horizontal-circle" color="onSurfaceVariant" />;
  return (
    <ScaleIn>
      {isPassed(verdict) ? (
        <Icon name="checkmark-circle" color="success" />
      ) : (
        <Icon name="close-circle" color="error" />
      )}
    </ScaleIn>
  );
}

/** The latest recordings in spoken order: pending, passed or missed. */
export function RecordingMarkers({ recordings }: { recordings: SpeedRecording[] }): ReactNode {
  return (
    <Row aria-hidden gap="xs" style={[styles.row, recordings.length === 0 && styles.empty]}>
      {recordings.slice(-MAX_MARKER_COUNT).map(({ word, verdict }) => (
        <RecordingMarker key={word.id} verdict={verdict} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    height: 32,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: SCENE_COLORS.panel,
  },
  empty: { opacity: 0 },
});
