import { type ReactNode, useState } from 'react';

import type { TongueTwister } from '../../../content/types';
import { GameFlow } from '../frame/GameFlow';
import { TwisterPicker } from './TwisterPicker';
import { TwisterRound } from './TwisterRound';

/** Adds the choice of a twister before the round. Closing the results returns to that choice. */
export function TwisterGame(): ReactNode {
  const [twister, setTwister] = useState<TongueTwister | null>(null);
  if (!twister) return <TwisterPicker onSelect={setTwister} />;
  return (
    <GameFlow
      renderRound={({ onFinish }) => <TwisterRound twister={twister} onFinish={onFinish} />}
      onClose={() => setTwister(null)}
    />
  );
}
