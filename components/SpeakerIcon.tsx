import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../hooks/useAppearance';
import type { ModelAudio } from '../hooks/useModelAudio';
import type { PlaybackSpeed } from '../services/types';
import { Icon } from './ui';

interface SpeakerIconProps {
  audio: ModelAudio;
  text: string;
  speed?: PlaybackSpeed;
}

/** Shows whether `text` is idle, loading or playing. */
export function SpeakerIcon({
  audio: { playback },
  text,
  speed = 'normal',
}: SpeakerIconProps): ReactNode {
  const { colors } = useTheme();
  const status = playback?.text === text && playback.speed === speed ? playback.status : 'idle';
  if (status === 'loading') return <ActivityIndicator size="small" color={colors.primary} />;
  const idleIcon = speed === 'slow' ? 'volume-low' : 'volume-high';
  return <Icon name={status === 'playing' ? 'pulse' : idleIcon} size={20} color="primary" />;
}
