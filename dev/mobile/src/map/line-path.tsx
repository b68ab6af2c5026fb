import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface LinePathProps {
  pathData: string | undefined;
  color: string;
  width: number;
  isDotted?: boolean;
}

export function LinePath({ pathData, color, width, isDotted }: LinePathProps): ReactElement | null {
  if (!pathData) {
    return null;
  }
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={isDotted ? [0, 2 * width] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
