import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Cloud } from './Cloud';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Plant } from './Plant';

export function WindowIllustration({ size }: IllustrationProps): ReactNode {
  return (
    <IllustrationFrame size={size}>
      <Rect y="252" width="300" height="48" fill="#B7EBE3" />
      <Path d="M104 252h92l44 48H70Z" fill="#FEF9E7" opacity="0.8" />
      <Rect x="82" y="44" width="136" height="166" rx="8" fill="#fff" />
      <Rect x="91" y="53" width="118" height="148" rx="3" fill="url(#sky)" />
      <Circle cx="178" cy="92" r="15" fill="#FDBA74" />
      <Cloud transform="translate(108 84) scale(0.7)" />
      <Path d="M91 168c24-22 48-18 68-4s34 2 50-8v45H91Z" fill="#5EEAD4" />
      <Path d="M91 188c34-18 74-14 118 2v11H91Z" fill="#14B8A6" />
      <Path
        d="M87 50 42 28v196l45-20Z"
        fill="#fff"
        fillOpacity="0.55"
        stroke="#0F766E"
        strokeWidth="7"
        strokeLinejoin="round"
      />
      <Path d="M42 126h45" stroke="#0F766E" strokeWidth="5" />
      <Path
        d="m213 50 45-22v196l-45-20Z"
        fill="#fff"
        fillOpacity="0.55"
        stroke="#0F766E"
        strokeWidth="7"
        strokeLinejoin="round"
      />
      <Path d="M213 126h45" stroke="#0F766E" strokeWidth="5" />
      <Rect x="74" y="205" width="152" height="11" rx="5.5" fill="#115E59" />
      <G fill="none" stroke="#fff" strokeWidth="4.5" strokeLinecap="round">
        <Path d="M108 128h44a9 9 0 1 0-8-13" />
        <Path d="M118 140h62a9 9 0 1 0-8-13" />
        <Path d="M104 152h30" />
      </G>
      <Plant transform="translate(246 252) scale(0.95)" />
    </IllustrationFrame>
  );
}
