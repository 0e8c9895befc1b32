import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useCatalogStatus } from '@/hooks/use-map-package';
import { useNetworkType } from '@/hooks/use-network-type';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { NETWORK_ICONS } from './DeviceStatus';

/** Explains why the catalog is unavailable. Renders `fallback` while it is loading or loaded. */
export function CatalogNotice({ fallback }: { fallback: ReactElement | null }): ReactElement | null {
  const { packages } = useServices();
  const strings = useStrings();
  const status = useCatalogStatus();
  const networkType = useNetworkType();

  if (networkType === 'none')
    return <Notice icon={NETWORK_ICONS.none} message={strings.packages.offlineCatalog} />;
  if (status.type !== 'failed') return fallback;
  const { title, hint } = strings.packages.failures[status.reason];
  const action = { label: strings.common.retry, onPress: packages.refreshCatalog };
  return <Notice tone="warning" title={title} message={hint} action={action} />;
}
