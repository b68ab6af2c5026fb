import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingToken } from './tokens.ts';

interface ColumnProps extends ViewProps {
  gap?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  paddingX?: SpacingToken;
  paddingY?: SpacingToken;
}

export function Column({
  gap = 'none',
  align,
  justify,
  flex,
  paddingX,
  paddingY,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  const layout: ViewStyle = {
    gap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
    paddingHorizontal: paddingX && SPACING[paddingX],
    paddingVertical: paddingY && SPACING[paddingY],
  };
  return <View style={[layout, style]} {...viewProps} />;
}
