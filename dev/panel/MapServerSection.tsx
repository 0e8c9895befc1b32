import { useEffect, useState, type ReactElement } from 'react';
import { FAULT_CONTROL_PATH, MAP_SERVER_FAULTS, type MapServerFault } from '@/dev/servers/map-server-faults';
import { PanelSection, Select, type PanelProps } from './controls';

export function MapServerSection({ preview }: PanelProps): ReactElement {
  const controlUrl = preview.services.mapHostUrl + FAULT_CONTROL_PATH;
  // Null when the server is unreachable.
  const [fault, setFault] = useState<MapServerFault | null>('none');

  useEffect(() => {
    fetch(controlUrl)
      .then((response) => response.json())
      .then(setFault, () => setFault(null));
  }, [controlUrl]);

  function changeFault(name: MapServerFault): void {
    setFault(name);
    fetch(`${controlUrl}/${name}`, { method: 'PUT' }).catch(() => setFault(null));
  }

  return (
    <PanelSection title="Map server">
      {fault ? (
        <Select label="Download fault" options={MAP_SERVER_FAULTS} value={fault} onChange={changeFault} />
      ) : (
        <p>The map server is not running.</p>
      )}
    </PanelSection>
  );
}
