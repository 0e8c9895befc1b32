import type { ReactElement } from 'react';
import type { PanelProps } from './controls';
import { DriveSection } from './DriveSection';
import { MapServerSection } from './MapServerSection';
import { PhoneSection } from './PhoneSection';
import { PositionSection } from './PositionSection';
import { ProviderSection } from './ProviderSection';
import { WalkSection } from './WalkSection';

export function DevPanel({ preview }: PanelProps): ReactElement {
  return (
    <>
      <PhoneSection preview={preview} />
      <PositionSection preview={preview} />
      <DriveSection preview={preview} />
      <WalkSection preview={preview} />
      <MapServerSection preview={preview} />
      <ProviderSection preview={preview} />
    </>
  );
}
