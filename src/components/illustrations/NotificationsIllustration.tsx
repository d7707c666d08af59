import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';

export function NotificationsIllustration({ size }: IllustrationProps): ReactNode {
  return (
    <IllustrationFrame size={size}>
      <Circle cx="150" cy="165" r="118" fill="#B7EBE3" />
      <Rect x="88" y="44" width="124" height="280" rx="24" fill="#115E59" />
      <Rect x="95" y="51" width="110" height="270" rx="18" fill="url(#sky)" />
      <Rect x="134" y="58" width="32" height="8" rx="4" fill="#115E59" />
      <Path d="M95 250c30-24 60-14 110-22v72H95Z" fill="#5EEAD4" />
      <Path d="M95 278c40-18 76-14 110 0v22H95Z" fill="#14B8A6" />
      <Rect x="42" y="118" width="216" height="68" rx="18" fill="#0F766E" opacity="0.16" />
      <Rect x="42" y="112" width="216" height="68" rx="18" fill="#fff" />
      <Rect x="55" y="125" width="42" height="42" rx="12" fill="#0F766E" />
      <G fill="none" stroke="#fff" strokeWidth="3" strokeLinecap="round">
        <Path d="M64 143h13a4.5 4.5 0 1 0-4-6.5" />
        <Path d="M64 150h20a4.5 4.5 0 1 1-4 6.5" />
      </G>
      <Rect x="109" y="132" width="104" height="10" rx="5" fill="#0F172A" />
      <Rect x="109" y="151" width="132" height="8" rx="4" fill="#CBD5E1" />
      <Circle cx="252" cy="115" r="13" fill="#F97316" stroke="#fff" strokeWidth="4" />
    </IllustrationFrame>
  );
}
