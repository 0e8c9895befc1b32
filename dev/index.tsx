import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { App } from '@/app/App';
import { createFileByteSource } from '@/components/map/gl/file-byte-source';
import { registerByteSource } from '@/components/map/gl/local-protocols';
import { PreviewMapView, PreviewTerrainMapView } from './browser/map-views';
import { createPreview } from './browser/preview';
import { DevPanel } from './panel/DevPanel';

const preview = createPreview();
const mapRenderers = { MapView: PreviewMapView, TerrainMapView: PreviewTerrainMapView };
window.preview = preview;
registerByteSource(createFileByteSource(preview.services.fileSystem));
registerRootComponent(() => <App services={preview.services} mapRenderers={mapRenderers} />);

// public/preview.html shows this page in a frame of phone size, beside the panel's container.
const panelContainer = window.parent.document.getElementById('dev-panel');
if (panelContainer) createRoot(panelContainer).render(<DevPanel preview={preview} />);
