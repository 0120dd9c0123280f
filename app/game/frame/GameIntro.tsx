import type { ReactNode } from 'react';

import { Button, Message } from '../../../components/ui';
import type { GameId } from '../../../domain/events';
import { useTranslation } from '../../../hooks/useAppearance';
import { useStackNavigation } from '../../navigation/routes';
import { GameEmblem } from './GameEmblem';
import { GameMenu } from './GameMenu';
import { GameRules } from './GameRules';
import { SceneAppearance } from './SceneAppearance';

export function GameIntro({ game, onStart }: { game: GameId; onStart: () => void }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  return (
    <SceneAppearance>
      <GameMenu
        game={game}
        footer={
          <>
            <Button icon="play" label={t('games.start')} onPress={onStart} />
            <Button variant="text" label={t('common.back')} onPress={() => navigation.goBack()} />
          </>
        }
      >
        <Message
          titleVariant="headline"
          artwork={<GameEmblem game={game} />}
          title={t(`games.${game}.title`)}
          body={t(`games.${game}.tagline`)}
        />
        <GameRules game={game} />
      </GameMenu>
    </SceneAppearance>
  );
}
