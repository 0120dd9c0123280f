import { type ReactNode, useState } from 'react';

import { useTranslation } from '../../../hooks/useAppearance';
import { Ribbon } from '../frame/Ribbon';
import { useTimeout } from '../frame/useTimeout';

const DISPLAY_MS = 1200;

export function WaveRibbon({ waveIndex }: { waveIndex: number }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  useTimeout(() => setIsVisible(false), DISPLAY_MS);
  return isVisible && <Ribbon text={t('games.shooter.wave', { number: waveIndex + 1 })} />;
}
