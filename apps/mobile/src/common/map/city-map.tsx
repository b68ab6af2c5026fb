import type { ReactElement, ReactNode } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../../adapters/adapters.ts';
import type { MapViewProps } from '../../adapters/map/map-adapter.ts';
import { useLanguage } from '../../i18n/use-language.ts';
import { useTheme } from '../../ui/theme.tsx';
import { mapFailed, selectIsMapAvailable } from './map-slice.ts';

export interface CityMapProps extends Pick<
  MapViewProps,
  'camera' | 'padding' | 'onMoveStart' | 'onMoveEnd' | 'children'
> {
  isTrafficVisible?: boolean;
  isInteractive?: boolean;
  /** Replaces the map after the provider has failed. */
  fallback?: ReactNode;
}

/** The provider's map in the app's theme and language. It fills its parent. */
export function CityMap({
  isTrafficVisible = false,
  isInteractive = true,
  fallback,
  ...mapProps
}: CityMapProps): ReactElement {
  const dispatch = useDispatch();
  const { map } = useAdapters();
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const isAvailable = useSelector(selectIsMapAvailable);
  if (!isAvailable) {
    return <>{fallback}</>;
  }
  return (
    <map.MapView
      {...mapProps}
      colorScheme={colorScheme}
      language={language}
      isTrafficVisible={isTrafficVisible}
      isInteractive={isInteractive}
      onLoadError={() => dispatch(mapFailed())}
    />
  );
}
