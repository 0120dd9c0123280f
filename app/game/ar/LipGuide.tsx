import { analyzeText, decomposeSyllable } from '@ttobak/korean';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LipShape } from '../../../components/illustrations/MouthDiagram/LipShape';
import { Meaning } from '../../../components/Meaning';
import { Column, Row } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import type { GameItem } from '../../../domain/games/verdicts';
import { useTranslation } from '../../../hooks/useAppearance';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { SCENE_COLORS } from '../gameDesigns';
import { SceneText } from '../SceneText';

/** The lip shape of each spoken vowel of `word`, to compare with the mirror above it. */
export const LipGuide = memo(function LipGuide({ word }: { word: GameItem }): ReactNode {
  const { t } = useTranslation();
  const lipSize = useIsCompactScreen() ? 48 : 68;
  return (
    <Column align="center" style={styles.panel}>
      <Row accessible role="img" aria-label={t('games.ar.lipGuide', { text: word.text })}>
        {analyzeText(word.text).syllables.map(({ written, spoken }, index) => (
          <Column key={index} align="center">
            <LipShape jamo={decomposeSyllable(spoken).medial} size={lipSize} />
            <SceneText text={written} size={18} />
          </Column>
        ))}
      </Row>
      <Meaning translations={word.translations} variant="caption" align="center" />
    </Column>
  );
});

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    minWidth: 140,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: SCENE_COLORS.highlight,
    backgroundColor: SCENE_COLORS.panel,
  },
});
