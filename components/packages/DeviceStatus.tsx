import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { SplitRow } from '@/components/ui/SplitRow';
import type { NetworkType } from '@/core/adapters';
import { useFreeBytes } from '@/hooks/use-map-package';
import { useNetworkType } from '@/hooks/use-network-type';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { StatusLine } from './StatusLine';

export const NETWORK_ICONS: Record<NetworkType, IconName> = {
  wifi: 'wifi',
  cellular: 'signal-cellular-2',
  none: 'wifi-off',
};

/** The network type and the free space. */
export function DeviceStatus(): ReactElement {
  const { packages } = useStrings();
  const { formatBytes } = useFormatter();
  const networkType = useNetworkType();
  const freeBytes = useFreeBytes();
  return (
    <SplitRow>
      <StatusLine icon={NETWORK_ICONS[networkType]} label={packages.networks[networkType]} />
      {freeBytes !== null && (
        <StatusLine icon="cellphone" label={packages.freeSpace(formatBytes(freeBytes))} />
      )}
    </SplitRow>
  );
}
