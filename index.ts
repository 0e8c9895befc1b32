import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createServices } from '@/core/services';
import { defineLocationTask } from '@/platform/location-task';
import { NativeMapView } from '@/platform/map/NativeMapView';
import { TerrainMapView } from '@/platform/map/TerrainMapView';
import { watchSystemOverlays } from '@/platform/permissions';
import { createPhoneAdapters } from '@/platform/phone-adapters';

const services = createServices(createPhoneAdapters());
const mapRenderers = { MapView: NativeMapView, TerrainMapView };

defineLocationTask(services);
watchSystemOverlays(() => void services.location.refreshPermissions());
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, mapRenderers }));
