import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from '../parts/Stroke';

export function Beak({ isOpen }: { isOpen: boolean }): ReactElement {
  return (
    <G transform="translate(17 -76)">
      {isOpen ? (
        <G>
          <Path d="M-10 0C-10 12 -3 19 4 19C10 18 13 10 13 1Z" fill={PALETTE.goldDark} />
          <Path d="M-7 1C-6 10 -2 15 3 15C8 14 10 8 10 1Z" fill={PALETTE.redDark} />
          <Path d="M-3.5 11Q2 6 8 10.5Q6 15 3 15Q-1 15 -3.5 11Z" fill={PALETTE.pink} />
        </G>
      ) : (
        <Path d="M-9 1Q-4 12 5 11Q11 9 14 2Z" fill={PALETTE.goldDark} />
      )}
      <Path d="M-11 0C-8 -10 6 -11 18 0Q20 3 15 4Q1 7 -9 3Q-12 2 -11 0Z" fill={PALETTE.gold} />
      <Stroke d="M-4 -3Q0 -5 4 -4" color={PALETTE.goldLight} width={2.4} />
    </G>
  );
}
