import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraMove, MapViewProps } from '@/core/map/map-view';
import type { MapViewComponent } from '@/hooks/use-map-renderers';

/** A MapView that draws nothing, and records its camera moves and its latest props. */
export function createFakeMapView() {
  const cameraMoves: CameraMove[] = [];
  const renderedProps: MapViewProps[] = [];

  const MapView: MapViewComponent = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ moveCamera: (move) => void cameraMoves.push(move) }));
    useEffect(() => void renderedProps.push(props));
    return <View aria-label={props.accessibilityLabel} />;
  };

  return { MapView, cameraMoves, getProps: () => renderedProps.at(-1)! };
}
