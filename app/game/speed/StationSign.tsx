import { romanizeText } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Meaning } from '../../../components/Meaning';
import { Column, Icon, Row, Text } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import { DURATION_MS } from '../../../constants/motion';
import type { GameItem } from '../../../domain/games/verdicts';
import { useTranslation } from '../../../hooks/useAppearance';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { SCENE_COLORS } from '../gameDesigns';
import { useMountProgress } from '../motion/useMountProgress';
import { SceneText } from '../SceneText';

const LINE_COLOR = '#1B4FA8';
const SLIDE_DISTANCE = 160;

interface StationSignProps {
  word: GameItem;
  nextWord: GameItem;
  stationNumber: number;
}

/** The word as the name board of a Korean railway station. */
export function StationSign({ word, nextWord, stationNumber }: StationSignProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const entrance = useMountProgress(DURATION_MS.fast);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - entrance.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View style={[styles.sign, slideStyle]}>
      <Column
        align="center"
        style={[styles.board, { padding: isCompact ? SPACING.sm : SPACING.xl }]}
      >
        <Row gap="md">
          <View aria-hidden style={styles.number}>
            <SceneText text={`${stationNumber}`} size={18} color={LINE_COLOR} />
          </View>
          <SceneText text={word.text} size={isCompact ? 46 : 56} color={SCENE_COLORS.ink} />
        </Row>
        <Text language="en" weight={600} style={styles.romanization}>
          {romanizeText(word.text)}
        </Text>
        <Meaning translations={word.translations} align="center" style={styles.meaning} />
      </Column>
      <Row justify="flex-end" style={styles.nextStop}>
        <Text variant="caption">{t('games.speed.next')}</Text>
        <SceneText text={nextWord.text} size={18} />
        <Icon name="arrow-forward" size={18} />
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    padding: 5,
    borderRadius: RADIUS.card,
    backgroundColor: LINE_COLOR,
    boxShadow: '0 10px 24px #04202C73',
  },
  board: { borderRadius: RADIUS.tile, backgroundColor: SCENE_COLORS.white },
  number: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 4,
    borderColor: LINE_COLOR,
  },
  romanization: { color: LINE_COLOR },
  meaning: { color: SCENE_COLORS.mutedInk },
  nextStop: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
