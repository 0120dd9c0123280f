import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meaning } from '../../../components/Meaning';
import { Column, Icon } from '../../../components/ui';
import { SPACING } from '../../../constants/layout';
import type { GameItem } from '../../../domain/games/verdicts';
import { SCENE_COLORS } from '../gameDesigns';
import { SceneText } from '../SceneText';
import { CardMotif } from './CardMotif';
import { CARD_COLORS } from './palette';

interface CardFaceProps {
  card: GameItem;
  width: number;
}

export function WordFace({
  card: { text },
  width,
  motifIndex,
}: CardFaceProps & { motifIndex: number }): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.wordPanel}>
        <Column flex={1} align="center" justify="center">
          <SceneText
            text={text}
            size={width * Math.min(0.44, 0.78 / text.length)}
            color={CARD_COLORS.black}
          />
        </Column>
        <CardMotif index={motifIndex} />
      </View>
    </View>
  );
}

export function MeaningFace({ card, width }: CardFaceProps): ReactNode {
  return (
    <View style={[styles.card, styles.meaningCard]}>
      <Column flex={1} gap="xs" align="center" justify="center" style={styles.meaningPanel}>
        <Icon name="flower" size={width * 0.24} color="reward" />
        <SceneText text={card.text} size={width * 0.24} color={SCENE_COLORS.gold} />
        <Meaning
          translations={card.translations}
          variant="label"
          size={Math.max(12, width * 0.135)}
          align="center"
          numberOfLines={3}
          adjustsFontSizeToFit
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: 5,
    borderRadius: 12,
    backgroundColor: CARD_COLORS.red,
    boxShadow: '0 2px 0 #6B1412, 0 7px 12px #00000066',
  },
  meaningCard: { backgroundColor: CARD_COLORS.darkRed },
  wordPanel: { flex: 1, borderRadius: 8, overflow: 'hidden', backgroundColor: SCENE_COLORS.paper },
  meaningPanel: {
    padding: SPACING.xs,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: SCENE_COLORS.gold,
  },
});
