import { useEffect, useState, type ReactElement } from 'react';
import {
  CONFIGURATION_PATH,
  DEFAULT_CONFIGURATION,
  FAILURES,
  SCENARIOS,
  type ProviderConfiguration,
} from '@/dev/servers/provider-server/configuration';
import { PanelSection, Select, type PanelProps } from './controls';

const TITLE = 'Road and weather providers';
const EXPORT_AGES_H = ['0', '48'];

export function ProviderSection({ preview }: PanelProps): ReactElement {
  const url = preview.providerServerUrl + CONFIGURATION_PATH;
  // Null when the server is unreachable.
  const [configuration, setConfiguration] = useState<ProviderConfiguration | null>(DEFAULT_CONFIGURATION);

  function showResponse(request: Promise<Response>): void {
    request.then((response) => response.json()).then(setConfiguration, () => setConfiguration(null));
  }

  function configure(changes: Partial<ProviderConfiguration>): void {
    const headers = { 'Content-Type': 'application/json' };
    showResponse(fetch(url, { method: 'PATCH', headers, body: JSON.stringify(changes) }));
  }

  useEffect(() => showResponse(fetch(url)), [url]);

  if (!configuration)
    return <PanelSection title={TITLE}>The mock provider server is not running.</PanelSection>;
  return (
    <PanelSection title={TITLE}>
      <p>All road and weather data is synthetic. Press Refresh in Conditions after a change.</p>
      <Select
        label="Scenario"
        options={SCENARIOS}
        value={configuration.scenario}
        onChange={(scenario) => configure({ scenario })}
      />
      <Select
        label="Provider failure"
        options={FAILURES}
        value={configuration.failure}
        onChange={(failure) => configure({ failure })}
      />
      <Select
        label="Road data age (h)"
        options={EXPORT_AGES_H}
        value={String(configuration.roadExportAgeH)}
        onChange={(ageH) => configure({ roadExportAgeH: Number(ageH) })}
      />
    </PanelSection>
  );
}
