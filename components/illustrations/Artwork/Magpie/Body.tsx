import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from '../parts/Stroke';

export function Body(): ReactElement {
  return (
    <G>
      <Path
        d="M10 -124C12 -136 4 -146 -5 -144Q-8 -139 -3 -132Q-12 -138 -20 -133Q-19 -125 -8 -122Z"
        fill={PALETTE.navy}
      />
      <Path
        d="M3 -128C38 -128 56 -98 56 -62C56 -28 34 -11 0 -11C-32 -11 -54 -28 -54 -62C-54 -98 -32 -128 3 -128Z"
        fill={PALETTE.navy}
      />
      <Path
        d="M-46 -96C-46 -60 -30 -46 -10 -40L0 -11C-32 -11 -54 -28 -54 -62Q-54 -81 -46 -96Z"
        fill={PALETTE.navyDark}
      />
      <Stroke d="M-29 -109Q-20 -120 -6 -121" color={PALETTE.navyLight} width={4.5} />
      <Path
        d="M-24 -52Q-12 -46 -4 -53Q7 -43 18 -52Q30 -45 38 -55Q48 -51 56 -60C55 -27 34 -10.5 0 -10.5Q-12 -10.5 -21 -13.5C-31 -24 -31 -41 -24 -52Z"
        fill={PALETTE.whiteShade}
      />
      <Path
        d="M-21 -50.7Q-11 -47 -4 -53Q7 -43 18 -52Q30 -45 38 -55Q46 -52 53 -57C50 -32 34 -18 10 -18C-12 -18 -25 -32 -21 -50.7Z"
        fill={PALETTE.white}
      />
      <Ellipse cx={-17} cy={-70} rx={7.5} ry={5} fill={PALETTE.pink} />
      <Ellipse cx={46} cy={-71} rx={5.5} ry={4.5} fill={PALETTE.pink} />
    </G>
  );
}
