import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Backdrop } from './parts/Backdrop';
import { CameraScene } from './scenes/CameraScene';
import { CelebrationScene } from './scenes/CelebrationScene';
import { EmptyChartScene } from './scenes/EmptyChartScene';
import { ErrorScene } from './scenes/ErrorScene';
import { LanguageScene } from './scenes/LanguageScene';
import { ListeningScene } from './scenes/ListeningScene';
import { LockedScene } from './scenes/LockedScene';
import { MedalScene } from './scenes/MedalScene';
import { MicrophoneOffScene } from './scenes/MicrophoneOffScene';
import { MicrophoneScene } from './scenes/MicrophoneScene';
import { OfflineScene } from './scenes/OfflineScene';
import { PlanScene } from './scenes/PlanScene';
import { PlusScene } from './scenes/PlusScene';
import { ReportScene } from './scenes/ReportScene';
import { StreakScene } from './scenes/StreakScene';
import { TrophyScene } from './scenes/TrophyScene';
import { WelcomeScene } from './scenes/WelcomeScene';

const SCENES = {
  welcome: WelcomeScene,
  language: LanguageScene,
  microphone: MicrophoneScene,
  microphoneOff: MicrophoneOffScene,
  camera: CameraScene,
  celebration: CelebrationScene,
  streak: StreakScene,
  medal: MedalScene,
  trophy: TrophyScene,
  plan: PlanScene,
  listening: ListeningScene,
  emptyChart: EmptyChartScene,
  locked: LockedScene,
  offline: OfflineScene,
  error: ErrorScene,
  plus: PlusScene,
  report: ReportScene,
};

export type ArtworkName = keyof typeof SCENES;

interface ArtworkProps {
  name: ArtworkName;
  size: number;
}

/** A decorative square scene with the magpie mascot, hidden from screen readers. */
export const Artwork = memo(function Artwork({ name, size }: ArtworkProps): ReactElement {
  const Scene = SCENES[name];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 240 240">
        <Backdrop />
        <Scene />
      </Svg>
    </View>
  );
});
