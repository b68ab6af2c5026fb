import { type Label, LABEL_METRICS, type LabelKind, type Scene } from '@mobility/dev-city-map';
import { FONT_FAMILIES } from '@mobility/mobile/src/ui/fonts.ts';
import { memo, type ReactElement } from 'react';
import { G, Svg, Text, type TextProps } from 'react-native-svg';
import { FrameView } from './frame-view.tsx';
import { LandmarkIcon } from './landmark-icon.tsx';
import type { MarkerPointsById, PolylinesById } from './map-context.ts';
import type { MapPalette } from './map-style.ts';
import { selectVisibleLabels } from './select-visible-labels.ts';

const HALO_WIDTH = 2.6;
/** The distance from the middle of a line of Inter to its baseline, per unit of font size. */
const BASELINE_OFFSET = 0.35;

const TEXT_STYLES: Record<LabelKind, { color: keyof MapPalette; fontFamily: string }> = {
  town: { color: 'mapLabel', fontFamily: FONT_FAMILIES.semibold },
  district: { color: 'mapLabel', fontFamily: FONT_FAMILIES.semibold },
  landmark: { color: 'mapLabel', fontFamily: FONT_FAMILIES.semibold },
  road: { color: 'mapLabel', fontFamily: FONT_FAMILIES.regular },
  water: { color: 'mapWaterLabel', fontFamily: FONT_FAMILIES.regular },
  mountain: { color: 'mapNatureLabel', fontFamily: FONT_FAMILIES.regular },
};

function LabelText({ label, paint }: { label: Label; paint: TextProps }): ReactElement {
  const { kind, lines, x, y, rotationDegrees } = label;
  const { fontSize, lineHeight, letterSpacing } = LABEL_METRICS[kind];
  const firstBaseline = fontSize * BASELINE_OFFSET - ((lines.length - 1) * lineHeight) / 2;
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDegrees})`}>
      {lines.map((line, index) => (
        <Text
          key={index}
          transform={`translate(0 ${firstBaseline + index * lineHeight})`}
          textAnchor="middle"
          fontFamily={TEXT_STYLES[kind].fontFamily}
          fontSize={fontSize}
          letterSpacing={letterSpacing}
          {...paint}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

interface HaloedLabelProps {
  label: Label;
  palette: MapPalette;
}

const HaloedLabel = memo(function HaloedLabel({ label, palette }: HaloedLabelProps): ReactElement {
  // react-native-svg has no paint-order, so the halo is a stroked copy below the text.
  const haloPaint: TextProps = {
    fill: palette.mapLabelHalo,
    stroke: palette.mapLabelHalo,
    strokeWidth: HALO_WIDTH,
    strokeLinejoin: 'round',
  };
  return (
    <G>
      <LabelText label={label} paint={haloPaint} />
      <LabelText label={label} paint={{ fill: palette[TEXT_STYLES[label.kind].color] }} />
    </G>
  );
});

interface LabelLayerProps {
  scene: Scene;
  polylines: PolylinesById;
  markerPoints: MarkerPointsById;
  isTrafficVisible: boolean;
  palette: MapPalette;
}

export const LabelLayer = memo(function LabelLayer({
  scene,
  polylines,
  markerPoints,
  isTrafficVisible,
  palette,
}: LabelLayerProps): ReactElement {
  const { frame } = scene;
  const labels = selectVisibleLabels(scene, {
    polylines: Object.values(polylines),
    markerPoints: Object.values(markerPoints),
    isTrafficVisible,
  });
  const icons = labels.flatMap(({ icon }) => icon ?? []);
  return (
    <FrameView frame={frame}>
      <Svg width={frame.width} height={frame.height}>
        {labels.map((label) => (
          <HaloedLabel key={`${label.x},${label.y}`} label={label} palette={palette} />
        ))}
      </Svg>
      {icons.map((icon) => (
        <LandmarkIcon key={`${icon.x},${icon.y}`} {...icon} palette={palette} />
      ))}
    </FrameView>
  );
});
