import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

const TINTS = {
  violet: { core: '#5B2BC4', middle: '#7B48E0', rim: '#DCC6FF' },
  rose: { core: '#A61E55', middle: '#C93A72', rim: '#FFC6DA' },
};

/** A glossy soap bubble, dense enough at its centre to carry white text. */
export function Bubble({
  size,
  tint = 'violet',
}: {
  size: number;
  tint?: keyof typeof TINTS;
}): ReactNode {
  const gradientId = useId();
  const { core, middle, rim } = TINTS[tint];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={core} stopOpacity={0.96} />
          <Stop offset={0.74} stopColor={middle} stopOpacity={0.9} />
          <Stop offset={1} stopColor={rim} stopOpacity={0.85} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={50}
        cy={50}
        r={49}
        fill={`url(#${gradientId})`}
        stroke="#FFFFFFB0"
        strokeWidth={0.8}
      />
      <Path
        d="M15 36a38 38 0 0 1 19-20"
        fill="none"
        stroke="#FFFFFFD0"
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={43} cy={12.5} r={2.5} fill="#FFFFFFD0" />
      <Path
        d="M91 60a42 42 0 0 1-17 25"
        fill="none"
        stroke="#8FE8FFC0"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M68 88a42 42 0 0 1-26 3"
        fill="none"
        stroke="#FF9BD8C0"
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
