import { type ReactNode, useState } from 'react';

import { useOverlay } from '../../components/overlay/useOverlay';
import type { GameId } from '../../domain/events';
import { useProgress } from '../../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { ArRound } from './ar/ArRound';
import { CameraGate } from './ar/CameraGate';
import { CardsRound } from './cards/CardsRound';
import { GameFlow } from './frame/GameFlow';
import { GameIntro } from './frame/GameIntro';
import { ShooterRound } from './shooter/ShooterRound';
import { SpeedRound } from './speed/SpeedRound';
import { TwisterGame } from './twister/TwisterGame';

const ROUND_COMPONENTS = {
  ar: ArRound,
  shooter: ShooterRound,
  cards: CardsRound,
  speed: SpeedRound,
};

/** Explains the game on its first run, then plays it. */
function Game({ game, onClose }: { game: GameId; onClose: () => void }): ReactNode {
  const { reportSaveError } = useOverlay();
  const hasSeenIntro = useProgress(({ progress }) => progress.seenGameIntros.includes(game));
  const markGameIntroSeen = useProgress((state) => state.markGameIntroSeen);
  const [isIntroVisible, setIsIntroVisible] = useState(!hasSeenIntro);

  function closeIntro(): void {
    setIsIntroVisible(false);
    markGameIntroSeen(game).catch(reportSaveError);
  }

  if (isIntroVisible) return <GameIntro game={game} onStart={closeIntro} />;
  if (game === 'twister') return <TwisterGame />;
  const RoundComponent = ROUND_COMPONENTS[game];
  return <GameFlow renderRound={(props) => <RoundComponent {...props} />} onClose={onClose} />;
}

export function GameScreen({ navigation, route }: ScreenProps<'Game'>): ReactNode {
  const { game } = route.params;
  const content = <Game game={game} onClose={() => navigation.goBack()} />;
  return game === 'ar' ? <CameraGate>{content}</CameraGate> : content;
}
