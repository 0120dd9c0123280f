import { range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, ScaleIn } from '../../../components/ui';
import { SPACING } from '../../../constants/layout';
import { isPassed, type Verdict } from '../../../domain/games/verdicts';
import { SCENE_COLORS } from '../gameDesigns';
import { CARD_COLORS } from './palette';

function TurnMarker({ verdict }: { verdict: Verdict | undefined }): ReactNode {
  if (verdict && isPassed(verdict)) {
    return (
      <ScaleIn>
        <View style={[styles.marker, styles.won]}>
          <Icon name="flower" size={12} color="reward" />
        </View>
      </ScaleIn>
    );
  }
  return (
    <View style={styles.marker}>{verdict && <Icon name="close" size={14} color="error" />}</View>
  );
}

/** One slot for each turn, which fills with a small card when that turn is won. */
export const TurnMarkers = memo(function TurnMarkers({
  turnCount,
  verdicts,
}: {
  turnCount: number;
  verdicts: Verdict[];
}): ReactNode {
  return (
    <Row aria-hidden gap="xs" justify="center" style={styles.row}>
      {range(turnCount).map((index) => (
        <TurnMarker key={index} verdict={verdicts.at(index)} />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm },
  marker: {
    width: 20,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: '#FFFFFF38',
    backgroundColor: '#00000030',
  },
  won: { borderColor: SCENE_COLORS.gold, backgroundColor: CARD_COLORS.darkRed },
});
