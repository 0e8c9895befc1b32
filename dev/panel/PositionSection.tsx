import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PermissionName, PermissionStatus } from '@/core/adapters';
import type { LatLon } from '@/core/geo/lat-lon';
import { DEFAULT_PHONE_INPUTS } from '@/dev/fakes/fake-phone';
import { PanelSection, Select, type PanelProps } from './controls';

const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied'];
const PERMISSION_NAMES: PermissionName[] = ['foregroundLocation', 'backgroundLocation', 'notifications'];
const PRESETS = {
  Reykjavík: DEFAULT_PHONE_INPUTS.position,
  Landmannalaugar: { lat: 63.9906, lon: -19.0611 },
  'No fix': null,
};

export function PositionSection({ preview }: PanelProps): ReactElement {
  const { setState } = preview.phone.store;
  const { permissions, position, accuracyM } = useStore(preview.phone.store);

  function setPosition(point: LatLon | null): void {
    preview.movement.stopMoving();
    setState({ position: point });
  }

  // A permission changes in the system's settings, while the app is in the background.
  function setPermission(name: PermissionName, status: PermissionStatus): void {
    setState({ appState: 'background', permissions: { ...permissions, [name]: status } });
    setState({ appState: 'active' });
  }

  return (
    <PanelSection title="Position and permissions">
      <p>{position ? `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}` : 'No fix'}</p>
      {Object.entries(PRESETS).map(([name, point]) => (
        <button key={name} onClick={() => setPosition(point)}>
          {name}
        </button>
      ))}
      <button
        onClick={() =>
          setPosition(preview.services.mapController.store.getState().camera?.center ?? position)
        }
      >
        Map centre
      </button>
      <Select
        label="Accuracy (m)"
        options={['6', '30', '80', '800']}
        value={String(accuracyM)}
        onChange={(value) => setState({ accuracyM: Number(value) })}
      />
      {PERMISSION_NAMES.map((name) => (
        <Select
          key={name}
          label={name}
          options={
            name === 'foregroundLocation' ? [...PERMISSION_STATUSES, 'approximate'] : PERMISSION_STATUSES
          }
          value={permissions[name]}
          onChange={(status) => setPermission(name, status)}
        />
      ))}
    </PanelSection>
  );
}
