import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Cloud } from './Cloud';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';

export function LocationIllustration({ size }: IllustrationProps): ReactNode {
  return (
    <IllustrationFrame size={size}>
      <Rect width="300" height="300" fill="url(#sky)" opacity="0.55" />
      <Circle cx="238" cy="66" r="24" fill="#FDBA74" />
      <Cloud transform="translate(204 76) scale(1.2)" />
      <Cloud transform="translate(36 92) scale(0.9)" />
      <Path d="M0 212c50-40 104-34 150-12s100 8 150-18v118H0Z" fill="#5EEAD4" />
      <Path d="M0 252c90-26 200-26 300 2v46H0Z" fill="#14B8A6" />
      <G transform="translate(150 244) scale(1.1)">
        <Path d="M-42 0v-52L0-84l42 32V0Z" fill="#fff" />
        <Path
          d="M-52-47 0-87l52 40"
          fill="none"
          stroke="#0F766E"
          strokeWidth="9"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x="-29" y="-42" width="26" height="26" rx="4" fill="#7DD3FC" />
        <Path d="M-16-42v26M-29-29h26" stroke="#fff" strokeWidth="2.5" />
        <Path d="M9 0v-34a5 5 0 0 1 5-5h11a5 5 0 0 1 5 5V0Z" fill="#0F766E" />
      </G>
      <Path d="M150 128c-20-24-30-39-30-54a30 30 0 0 1 60 0c0 15-10 30-30 54Z" fill="#F97316" />
      <Circle cx="150" cy="74" r="11" fill="#fff" />
      <Ellipse cx="58" cy="208" rx="17" ry="27" fill="#0F766E" />
      <Path d="M58 216v32" stroke="#134E4A" strokeWidth="4" strokeLinecap="round" />
      <Ellipse cx="244" cy="218" rx="13" ry="20" fill="#0F766E" />
      <Path d="M244 224v24" stroke="#134E4A" strokeWidth="4" strokeLinecap="round" />
    </IllustrationFrame>
  );
}
