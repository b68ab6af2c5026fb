import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** True where a layout must give up decoration to display its content without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
