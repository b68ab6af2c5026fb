import type { ViewStyle } from 'react-native';
import { useTheme } from './theme.tsx';
import { RADII } from './tokens.ts';

const FRAME_COLORS = {
  idle: { background: 'surface', border: 'surface' },
  plain: { background: 'background', border: 'background' },
  focused: { background: 'background', border: 'accent' },
  selected: { background: 'accentSurface', border: 'accent' },
  invalid: { background: 'dangerSurface', border: 'danger' },
} as const;

/** Returns the frame of a field or option. Every state has a border, so the layout never shifts. */
export function useFrameStyle(state: keyof typeof FRAME_COLORS, isInvalid = false): ViewStyle {
  const { colors } = useTheme();
  const { background, border } = FRAME_COLORS[isInvalid ? 'invalid' : state];
  return {
    backgroundColor: colors[background],
    borderColor: colors[border],
    borderWidth: 2,
    borderRadius: RADII.control,
  };
}
