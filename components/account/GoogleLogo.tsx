import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

export function GoogleLogo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-24 -24 48 48">
      <G fill="none" strokeWidth={9.5}>
        <Path stroke="#EA4335" d="M12.63 -14.53A19.25 19.25 0 0 0 -17.45 -8.14" />
        <Path stroke="#FBBC05" d="M-17.45 -8.14A19.25 19.25 0 0 0 -17.45 8.14" />
        <Path stroke="#34A853" d="M-17.45 8.14A19.25 19.25 0 0 0 11.85 15.17" />
        <Path stroke="#4285F4" d="M11.85 15.17A19.25 19.25 0 0 0 18.96 -3.34M0 0.65H22" />
      </G>
    </Svg>
  );
}
