import { useEffect } from 'react';
import { GlMapView } from '@/components/map/gl/GlMapView';
import type { MapViewComponent } from '@/hooks/use-map-renderers';

/** Also logs renderer errors, which fails a browser test. */
export const PreviewMapView: MapViewComponent = (props) => (
  <GlMapView
    {...props}
    onError={(error) => {
      console.error(error);
      props.onError?.(error);
    }}
  />
);

export const PreviewTerrainMapView: MapViewComponent = (props) => {
  const { isWebViewFailing } = window.preview.phone.store.getState();
  const { onError } = props;
  useEffect(() => {
    if (isWebViewFailing) onError?.(new Error('The 3D map did not load: isWebViewFailing is true'));
  }, [isWebViewFailing, onError]);
  return isWebViewFailing ? null : <PreviewMapView {...props} />;
};
