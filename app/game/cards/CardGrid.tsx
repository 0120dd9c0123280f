import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { type CardsState, getCardStatus } from '../../../domain/games/cards';
import { CARD_ASPECT_RATIO, PlayingCard } from './PlayingCard';

const COLUMN_COUNT = 3;
const ROW_COUNT = 2;
const GAP = SPACING.md;
const INITIAL_CARD_WIDTH = 96;

function getCardWidth({ width, height }: LayoutRectangle): number {
  const columnWidth = (width - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  const rowHeight = (height - GAP * (ROW_COUNT - 1)) / ROW_COUNT;
  return Math.floor(Math.max(0, Math.min(columnWidth, rowHeight / CARD_ASPECT_RATIO)));
}

/** The cards of the current deal, as large as the free space allows. */
export function CardGrid({ state }: { state: CardsState }): ReactNode {
  const [cardWidth, setCardWidth] = useState(INITIAL_CARD_WIDTH);
  return (
    <View
      style={styles.table}
      onLayout={({ nativeEvent }) => setCardWidth(getCardWidth(nativeEvent.layout))}
    >
      <View style={[styles.grid, { width: (cardWidth + GAP) * COLUMN_COUNT }]}>
        {state.turns[state.turnIndex].cards.map((card, index) => (
          <PlayingCard
            key={card.id}
            card={card}
            index={index}
            width={cardWidth}
            status={getCardStatus(state, card)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.lg },
  grid: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
});
