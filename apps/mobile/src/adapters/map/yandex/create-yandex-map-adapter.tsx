import type { MonitoringAdapter } from '../../monitoring/monitoring-adapter.ts';
import type { MapAdapter } from '../map-adapter.ts';
import { MapKit } from './map-kit.ts';
import { YandexMapView } from './yandex-map-view.tsx';
import { YandexMarker } from './yandex-marker.tsx';
import { YandexPolyline } from './yandex-polyline.tsx';
import { YandexVehicleMarker } from './yandex-vehicle-marker.tsx';

export function createYandexMapAdapter(apiKey: string, monitoring: MonitoringAdapter): MapAdapter {
  const mapKit = new MapKit(apiKey, monitoring);
  return {
    MapView: (props) => <YandexMapView {...props} mapKit={mapKit} />,
    Polyline: YandexPolyline,
    Marker: YandexMarker,
    VehicleMarker: YandexVehicleMarker,
  };
}
