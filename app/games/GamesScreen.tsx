import type { ReactNode } from 'react';

import { RecordingBlockedBanner } from '../../components/recording/RecordingBlockedBanner';
import { Column, Row, Screen, Text } from '../../components/ui';
import type { GameId } from '../../domain/events';
import { useTranslation } from '../../hooks/useAppearance';
import { usePermission } from '../../hooks/usePermission';
import { useStackNavigation } from '../navigation/routes';
import { GameTile } from './GameTile';
import { ShooterTile } from './ShooterTile';

export function GamesScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const microphone = usePermission('microphone');
  const camera = usePermission('camera');
  const cameraPrompt = {
    message: t('games.camera.offTitle'),
    onOpenSettings: () => void camera.openSettings(),
  };

  function openGame(game: GameId): void {
    navigation.navigate('Game', { game });
  }

  return (
    <Screen>
      <Column>
        <Text role="heading" variant="headline">
          {t('games.title')}
        </Text>
        <Text color="onSurfaceVariant">{t('games.subtitle')}</Text>
      </Column>
      <RecordingBlockedBanner microphone={microphone} />
      <ShooterTile onPress={() => openGame('shooter')} />
      <Row gap="md" align="stretch">
        <GameTile
          game="ar"
          permissionPrompt={camera.status === 'denied' ? cameraPrompt : undefined}
          onPress={() => openGame('ar')}
        />
        <GameTile game="cards" onPress={() => openGame('cards')} />
      </Row>
      <Row gap="md" align="stretch">
        <GameTile game="speed" onPress={() => openGame('speed')} />
        <GameTile game="twister" onPress={() => openGame('twister')} />
      </Row>
    </Screen>
  );
}
