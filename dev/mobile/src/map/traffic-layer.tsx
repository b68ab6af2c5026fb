import type { Traffic } from '@mobility/dev-city-map';
import { memo, type ReactElement } from 'react';
import { Svg } from 'react-native-svg';
import { FrameView } from './frame-view.tsx';
import { LinePath } from './line-path.tsx';
import { getLineWidth, type MapPalette } from './map-style.ts';

interface TrafficLayerProps {
  traffic: Traffic;
  palette: MapPalette;
}

export const TrafficLayer = memo(function TrafficLayer({
  traffic,
  palette,
}: TrafficLayerProps): ReactElement {
  const { frame, paths } = traffic;
  const width = getLineWidth('traffic', frame.zoom);
  return (
    <FrameView frame={frame} testID="traffic-layer">
      <Svg width={frame.width} height={frame.height}>
        <LinePath pathData={paths.low} color={palette.trafficLow} width={width} />
        <LinePath pathData={paths.medium} color={palette.trafficMedium} width={width} />
        <LinePath pathData={paths.high} color={palette.trafficHigh} width={width} />
      </Svg>
    </FrameView>
  );
});
