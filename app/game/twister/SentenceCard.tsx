import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meaning } from '../../../components/Meaning';
import { Column, Text } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import type { TongueTwister } from '../../../content/types';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { SCENE_COLORS } from '../gameDesigns';

interface SentenceCardProps {
  twister: TongueTwister;
  missedWordIndexes: number[];
}

/** The twister, with the words that went wrong in the latest run underlined. */
export function SentenceCard({ twister, missedWordIndexes }: SentenceCardProps): ReactNode {
  const isCompact = useIsCompactScreen();
  return (
    <Column gap="sm" style={styles.card}>
      <View accessible aria-label={twister.text} accessibilityLanguage="ko" style={styles.words}>
        {twister.text.split(' ').map((word, index) => (
          <Text
            key={index}
            language="ko"
            variant="title"
            size={isCompact ? 21 : 27}
            style={missedWordIndexes.includes(index) ? styles.missedWord : styles.word}
          >
            {word}
          </Text>
        ))}
      </View>
      {!isCompact && (
        <Meaning
          translations={twister.translations}
          variant="caption"
          align="center"
          style={styles.meaning}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: SCENE_COLORS.gold,
    backgroundColor: SCENE_COLORS.paper,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  word: { color: SCENE_COLORS.ink },
  missedWord: { color: SCENE_COLORS.missInk, textDecorationLine: 'underline' },
  meaning: { color: SCENE_COLORS.mutedInk },
});
