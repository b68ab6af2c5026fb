import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type Ref, useImperativeHandle } from 'react';
import { View, type ViewProps } from 'react-native';
import { MapCallout } from '../../../ui/map-callout.tsx';
import type { MapViewProps } from '../map-adapter.ts';
import { resolveLongitudeRange, resolveViewport } from '../resolve-viewport.ts';
import { createYandexMapAdapter } from './create-yandex-map-adapter.tsx';
import { YamapInstance, type YamapRef } from './yamap.ts';
import { YandexMarker } from './yandex-marker.tsx';
import { YandexPolyline } from './yandex-polyline.tsx';
import { YandexVehicleMarker } from './yandex-vehicle-marker.tsx';

const commands = {
  setCenter: jest.fn(),
  setTrafficVisible: jest.fn(),
  getWorldPoints: jest.fn((...[, onResult]: Parameters<YamapRef['getWorldPoints']>) =>
    onResult({ worldPoints: [{ lat: 47.93, lon: 106.95 }] }),
  ),
  animatedMoveTo: jest.fn(),
  animatedRotateTo: jest.fn(),
};

function mockNativeView(testID: string) {
  return function NativeView({ ref, ...props }: ViewProps & { ref: Ref<typeof commands> }) {
    useImperativeHandle(ref, () => commands);
    return <View {...props} testID={testID} />;
  };
}

jest.mock('react-native-yamap-plus', () => ({
  Yamap: mockNativeView('native-map'),
  Marker: mockNativeView('native-marker'),
  Polyline: mockNativeView('native-polyline'),
  YamapInstance: { init: jest.fn(() => Promise.resolve()), setLocale: () => Promise.resolve() },
}));

const CENTER = { lat: 47.92, lng: 106.92 };
const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const SHEET_PADDING = { ...NO_PADDING, bottom: 400 };
const GESTURE_EVENT = { nativeEvent: { reason: 'GESTURES', zoom: 17 } };
const monitoring = { setUserId: jest.fn(), reportError: jest.fn() };
const mapProps: MapViewProps = {
  camera: { type: 'center', center: CENTER, zoom: 15 },
  padding: NO_PADDING,
  colorScheme: 'light',
  language: 'en',
  isTrafficVisible: false,
  isInteractive: true,
  onMoveEnd: jest.fn(),
  onLoadError: jest.fn(),
};

/** Returns the function that renders the map again with other props. */
async function renderMap(props: Partial<MapViewProps> = {}) {
  const { MapView } = createYandexMapAdapter('api-key', monitoring);
  await render(<MapView {...mapProps} {...props} />, { wrapper: NavigationContainer });
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: SIZE } });
  return (nextProps: Partial<MapViewProps>) =>
    screen.rerender(<MapView {...mapProps} {...nextProps} />);
}

async function moveCamera(event: object) {
  await fireEvent(screen.getByTestId('native-map'), 'cameraPositionChange', event);
  await fireEvent(screen.getByTestId('native-map'), 'cameraPositionChangeEnd', event);
}

async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('resolveViewport', () => {
  it('moves the centre south, so that the point appears above a sheet', () => {
    const { center } = resolveViewport(mapProps.camera, SHEET_PADDING, SIZE);

    expect(center).toEqual({ lat: expect.closeTo(47.91425, 5), lng: 106.92 });
  });

  it('fits points into the unpadded width', () => {
    const points = [CENTER, { ...CENTER, lng: CENTER.lng + 360 / 2 ** 12 }];

    const { zoom } = resolveViewport(
      { type: 'fit', points },
      { ...NO_PADDING, left: 72, right: 72 },
      SIZE,
    );

    expect(zoom).toBeCloseTo(12);
  });

  it('limits the zoom for a single point', () => {
    expect(resolveViewport({ type: 'fit', points: [CENTER] }, NO_PADDING, SIZE).zoom).toBe(16);
  });
});

describe('resolveLongitudeRange', () => {
  it('returns the longitudes of the points that fill the unpadded width', () => {
    const points = [CENTER, { ...CENTER, lng: 107 }];

    const range = resolveLongitudeRange({ type: 'fit', points }, { ...NO_PADDING, left: 72 }, SIZE);

    expect(range).toEqual({ west: expect.closeTo(106.92, 6), east: expect.closeTo(107, 6) });
  });
});

describe('loading', () => {
  it('fails after 20 seconds without a loaded map', async () => {
    await renderMap();

    await advanceTimers(20_000);

    expect(mapProps.onLoadError).toHaveBeenCalledTimes(1);
  });

  it('does not fail after the map has loaded', async () => {
    await renderMap();

    await fireEvent(screen.getByTestId('native-map'), 'mapLoaded');
    await advanceTimers(20_000);

    expect(mapProps.onLoadError).not.toHaveBeenCalled();
  });

  it('does not fail while another screen covers the map', async () => {
    const { Navigator, Screen } = createNativeStackNavigator();
    const { MapView } = createYandexMapAdapter('api-key', monitoring);
    await render(
      <NavigationContainer initialState={{ routes: [{ name: 'Map' }, { name: 'Other' }] }}>
        <Navigator>
          <Screen name="Map">{() => <MapView {...mapProps} />}</Screen>
          <Screen name="Other">{() => null}</Screen>
        </Navigator>
      </NavigationContainer>,
    );

    await advanceTimers(20_000);

    expect(mapProps.onLoadError).not.toHaveBeenCalled();
  });

  it('fails if MapKit cannot be initialized', async () => {
    jest.mocked(YamapInstance.init).mockRejectedValueOnce(new Error('Initialization failed'));

    await renderMap();

    expect(mapProps.onLoadError).toHaveBeenCalledTimes(1);
  });
});

describe('the map', () => {
  it('displays the traffic layer', async () => {
    const updateMap = await renderMap();

    await updateMap({ isTrafficVisible: true });

    expect(commands.setTrafficVisible).toHaveBeenLastCalledWith(true);
  });

  it('reports the point at the middle of the unpadded area after a gesture', async () => {
    await renderMap({ padding: SHEET_PADDING });

    await moveCamera(GESTURE_EVENT);

    // The pixel ratio is 2.
    expect(commands.getWorldPoints).toHaveBeenCalledWith(
      [{ x: 400, y: 400 }],
      expect.any(Function),
    );
    expect(mapProps.onMoveEnd).toHaveBeenCalledWith({ lat: 47.93, lng: 106.95 });
  });

  it('does not report its own camera animation', async () => {
    await renderMap();

    await moveCamera({ nativeEvent: { reason: 'APPLICATION', zoom: 15 } });

    expect(mapProps.onMoveEnd).not.toHaveBeenCalled();
  });

  it('keeps the result of a gesture when the padding changes', async () => {
    const updateMap = await renderMap({ padding: SHEET_PADDING });
    await moveCamera(GESTURE_EVENT);

    await updateMap({ padding: NO_PADDING });

    expect(commands.setCenter).toHaveBeenLastCalledWith(
      { lat: expect.closeTo(47.93, 6), lon: 106.95 },
      17,
      0,
      0,
      0.5,
    );
  });
});

describe('a polyline', () => {
  it('has dashes and gaps as long as its width when dotted', async () => {
    const points = [CENTER, { ...CENTER, lng: 107 }];

    await render(<YandexPolyline points={points} color="#10141C" width={3} isDotted />);

    expect(screen.getByTestId('native-polyline')).toHaveProp('dashLength', 3);
    expect(screen.getByTestId('native-polyline')).toHaveProp('gapLength', 3);
  });
});

describe('a marker', () => {
  it('is remounted for a new snapshot when its content changes', async () => {
    await render(
      <YandexMarker position={CENTER}>
        <MapCallout label="4 min" />
      </YandexMarker>,
    );
    const firstMarker = screen.getByTestId('native-marker');

    await screen.rerender(
      <YandexMarker position={CENTER}>
        <MapCallout label="3 min" />
      </YandexMarker>,
    );

    expect(firstMarker).not.toBeOnTheScreen();
  });

  it('glides to a new vehicle position without changing its point prop', async () => {
    await render(<YandexVehicleMarker position={CENTER} heading={0} />);

    await screen.rerender(
      <YandexVehicleMarker position={{ lat: 47.921, lng: 106.92 }} heading={0} />,
    );
    await advanceTimers(100);

    expect(commands.animatedMoveTo).toHaveBeenLastCalledWith({ lat: 47.921, lon: 106.92 }, 3000);
    expect(screen.getByTestId('native-marker')).toHaveProp('point', { lat: 47.92, lon: 106.92 });
  });

  it('turns a vehicle by the smaller angle', async () => {
    await render(<YandexVehicleMarker position={CENTER} heading={10} />);
    await advanceTimers(100);

    await screen.rerender(<YandexVehicleMarker position={CENTER} heading={350} />);
    await advanceTimers(100);

    expect(commands.animatedRotateTo).toHaveBeenLastCalledWith(-10, 600);
  });
});
