import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface LinePathProps {
  pathData: string | undefined;
  color: string;
  width: number;
}

export function LinePath({ pathData, color, width }: LinePathProps): ReactElement | null {
  if (!pathData) {
    return null;
  }
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
