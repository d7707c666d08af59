import type { ReactNode } from 'react';
import { G, Path, Rect, type GProps } from 'react-native-svg';

export function Plant({ transform }: Pick<GProps, 'transform'>): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0 0C-4-26-20-38-30-42-30-24-20-6 0 0Z" fill="#0F766E" />
      <Path d="M0 0C4-30 16-46 28-52 30-30 20-8 0 0Z" fill="#14B8A6" />
      <Path d="M0 0C-12-24-10-50-3-66 8-48 10-22 0 0Z" fill="#115E59" />
      <Path d="M-17-2h34l-4 30a5 5 0 0 1-5 4H-8a5 5 0 0 1-5-4Z" fill="#F97316" />
      <Rect x="-20" y="-5" width="40" height="9" rx="4" fill="#EA580C" />
    </G>
  );
}
