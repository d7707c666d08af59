import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

export function Cloud({ transform }: Pick<PathProps, 'transform'>): ReactNode {
  return (
    <Path
      transform={transform}
      d="M0 20a10 10 0 0 1 2-19.8A15 15 0 0 1 30-3a12 12 0 0 1 8 23Z"
      fill="#fff"
    />
  );
}
