import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Text } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import type { GameId } from '../../../domain/events';
import { useTranslation } from '../../../hooks/useAppearance';
import { GAME_DESIGNS, SCENE_COLORS } from '../gameDesigns';

const STEPS = ['step1', 'step2', 'step3'] as const;

export function GameRules({ game }: { game: GameId }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.panel}>
      <Text role="heading" variant="label" style={styles.heading}>
        {t('games.howToPlay')}
      </Text>
      {STEPS.map((step, index) => (
        <Row key={step} gap="md">
          <IconTile icon={GAME_DESIGNS[game].stepIcons[index]} color="onSurface" />
          <Text style={styles.step}>{t(`games.${game}.${step}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: SCENE_COLORS.highlight,
    backgroundColor: '#00000038',
  },
  heading: { color: SCENE_COLORS.gold },
  step: { flex: 1 },
});
