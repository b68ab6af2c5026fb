import type { AreaLayer, LineLayer, Scene } from '@mobility/dev-city-map';
import { memo, type ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { FrameView } from './frame-view.tsx';
import { LinePath } from './line-path.tsx';
import { getLineWidth, type MapPalette } from './map-style.ts';

const BORDER_WIDTH = 1.2;
const CASING_WIDTH = 2;

const AREA_STYLES: { layer: AreaLayer; color: keyof MapPalette }[] = [
  { layer: 'country', color: 'mapCountry' },
  { layer: 'forest', color: 'mapForest' },
  { layer: 'park', color: 'mapPark' },
  { layer: 'grass', color: 'mapPark' },
  { layer: 'plaza', color: 'mapPlaza' },
  { layer: 'water', color: 'mapWater' },
  { layer: 'building', color: 'mapBuilding' },
];

/** In drawing order. Casings come before all road fills, so that roads merge at junctions. */
const LINE_STYLES: { layer: LineLayer; color: keyof MapPalette; extraWidth?: number }[] = [
  { layer: 'river', color: 'mapWater' },
  { layer: 'stream', color: 'mapWater' },
  { layer: 'runway', color: 'mapRailway' },
  { layer: 'railway', color: 'mapRailway' },
  { layer: 'path', color: 'mapMinorRoad' },
  { layer: 'service', color: 'mapMinorRoad' },
  { layer: 'highway', color: 'mapRoadCasing', extraWidth: CASING_WIDTH },
  { layer: 'collector', color: 'mapRoadCasing', extraWidth: CASING_WIDTH },
  { layer: 'arterial', color: 'mapRoadCasing', extraWidth: CASING_WIDTH },
  { layer: 'street', color: 'mapMinorRoad' },
  { layer: 'highway', color: 'mapMajorRoad' },
  { layer: 'collector', color: 'mapMajorRoad' },
  { layer: 'arterial', color: 'mapMajorRoad' },
];

interface BaseLayerProps {
  scene: Scene;
  palette: MapPalette;
}

export const BaseLayer = memo(function BaseLayer({ scene, palette }: BaseLayerProps): ReactElement {
  const { frame, paths } = scene;
  return (
    <FrameView frame={frame}>
      <Svg width={frame.width} height={frame.height}>
        <Rect width={frame.width} height={frame.height} fill={palette.mapLand} />
        {AREA_STYLES.filter(({ layer }) => paths[layer]).map(({ layer, color }) => (
          <Path key={layer} d={paths[layer]} fill={palette[color]} />
        ))}
        <LinePath pathData={paths.country} color={palette.mapBorder} width={BORDER_WIDTH} />
        {LINE_STYLES.map(({ layer, color, extraWidth = 0 }) => (
          <LinePath
            key={`${layer}:${color}`}
            pathData={paths[layer]}
            color={palette[color]}
            width={getLineWidth(layer, frame.zoom) + extraWidth}
          />
        ))}
      </Svg>
    </FrameView>
  );
});
