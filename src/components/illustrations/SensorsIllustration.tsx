import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Plant } from './Plant';

const SENSORS = [
  { transform: 'translate(102 157)', color: '#0F766E' },
  { transform: 'translate(198 157)', color: '#F97316' },
  { transform: 'translate(102 222)', color: '#14B8A6' },
];

export function SensorsIllustration({ size }: IllustrationProps): ReactNode {
  return (
    <IllustrationFrame size={size}>
      <Rect y="254" width="300" height="46" fill="#B7EBE3" />
      <Path d="M54 254V122l96-72 96 72v132Z" fill="#fff" />
      <Path d="M150 126v128M54 188h192M54 126h192" stroke="#DFF7F4" strokeWidth="5" />
      <Path
        d="M38 132 150 46l112 86"
        fill="none"
        stroke="#0F766E"
        strokeWidth="11"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx="150" cy="96" r="13" fill="#7DD3FC" />
      {SENSORS.map(({ transform, color }) => (
        <G key={color} transform={transform}>
          <Rect x="-13" y="-13" width="26" height="26" rx="8" fill={color} />
          <Circle r="4" fill="#fff" />
          <Path
            d="M20-8a14 14 0 0 1 0 16M27-13a22 22 0 0 1 0 26M-20-8a14 14 0 0 0 0 16M-27-13a22 22 0 0 0 0 26"
            fill="none"
            stroke={color}
            strokeWidth="3"
            strokeLinecap="round"
            opacity="0.55"
          />
        </G>
      ))}
      <Plant transform="translate(198 236) scale(0.56)" />
    </IllustrationFrame>
  );
}
