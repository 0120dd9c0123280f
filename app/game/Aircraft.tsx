import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

const LIVERIES = {
  player: { light: '#EAF2FF', shade: '#A9C8FA', marking: '#3A72D8' },
  enemy: { light: '#FF9C87', shade: '#E05E45', marking: '#7A2418' },
};

/** A jet from above with its nose up, centred on the origin within a square of 68 units. */
export function Aircraft({ side }: { side: keyof typeof LIVERIES }): ReactNode {
  const { light, shade, marking } = LIVERIES[side];
  return (
    <G>
      <Path
        d="M0-34c4 6 6 16 6 24l26 20v7L6 11l-1 11 10 8v4L0 31l-15 3v-4l10-8-1-11-26 6v-7l26-20c0-8 2-18 6-24z"
        fill={light}
      />
      <Path d="M0-34c4 6 6 16 6 24l26 20v7L6 11l-1 11 10 8v4L0 31z" fill={shade} />
      <Path d="M23 3.1l3 2.3v10.2l-3-.7zM-23 3.1l-3 2.3v10.2l3-.7z" fill={marking} />
      <Ellipse cy={-13} rx={3} ry={8} fill="#0E1A2F" />
    </G>
  );
}
