import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, Text, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import type { GameId } from '../../domain/events';
import { useTranslation } from '../../hooks/useAppearance';
import { GAME_DESIGNS } from '../game/gameDesigns';
import { GameIcon } from '../game/GameIcon';
import { useRecordLabel } from './useRecordLabel';

interface GameTileProps {
  game: GameId;
  /** Replaces the tagline and the record while a permission is denied. */
  permissionPrompt?: { message: string; onOpenSettings: () => void };
  onPress: () => void;
}

export function GameTile({ game, permissionPrompt, onPress }: GameTileProps): ReactNode {
  const { t } = useTranslation();
  const recordLabel = useRecordLabel(game);
  const { accentColor } = GAME_DESIGNS[game];

  return (
    <View style={styles.tile}>
      <Card
        onPress={onPress}
        style={styles.card}
        contentStyle={permissionPrompt && styles.aboveLink}
      >
        <LinearGradient
          colors={[`${accentColor}47`, `${accentColor}00`]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.7, y: 0.6 }}
          style={StyleSheet.absoluteFill}
        />
        <GameIcon game={game} size={88} />
        <Column style={styles.card}>
          <Text variant="title" size={18}>
            {t(`games.${game}.title`)}
          </Text>
          <Text variant="caption" color={permissionPrompt ? 'warning' : 'onSurfaceVariant'}>
            {permissionPrompt?.message ?? t(`games.${game}.tagline`)}
          </Text>
        </Column>
        {!permissionPrompt && (
          <Text variant="label" color={recordLabel === null ? 'onSurfaceVariant' : 'reward'}>
            {recordLabel ?? t('games.notPlayed')}
          </Text>
        )}
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a control inside another. */}
      {permissionPrompt && (
        <Touchable
          role="link"
          aria-label={t('common.settings')}
          onPress={permissionPrompt.onOpenSettings}
          style={styles.link}
        >
          <Text weight={600} color="primary">
            {t('common.settings')}
          </Text>
          <Icon name="open-outline" size={16} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1 },
  aboveLink: { paddingBottom: MIN_TOUCH_SIZE + 2 },
  link: {
    position: 'absolute',
    left: 0,
    bottom: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
