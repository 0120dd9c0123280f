import { type ReactNode, useState } from 'react';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { Ribbon } from './Ribbon';
import { useTimeout } from './useTimeout';

const DISPLAY_MS = 1200;

export function TimedRibbon({ text }: { text: string }): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  useAnnouncement(text);
  useTimeout(() => setIsVisible(false), DISPLAY_MS);
  return isVisible && <Ribbon text={text} />;
}
