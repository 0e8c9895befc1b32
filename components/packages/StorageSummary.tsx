import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { getStoredBytes } from '@/core/packages/map-package';
import { useCatalogStatus, useFreeBytes, useMapPackage } from '@/hooks/use-map-package';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { MISSING_VALUE } from '@/locales/formatter';
import { CatalogNotice } from './CatalogNotice';
import { StatusLine } from './StatusLine';

function UpdateCheckStatus({ isUpToDate }: { isUpToDate: boolean }): ReactElement | null {
  const { storage } = useStrings().packages;
  if (useCatalogStatus().type !== 'loaded') return <StatusLine icon="sync" label={storage.checking} />;
  return isUpToDate ? <StatusLine icon="check" label={storage.upToDate} /> : null;
}

export function StorageSummary(): ReactElement {
  const { storage } = useStrings().packages;
  const { formatBytes } = useFormatter();
  const base = useMapPackage('base');
  const detailed = useMapPackage('detailed');
  const freeBytes = useFreeBytes();
  const isUpToDate =
    base.state === 'installed' &&
    ![base, detailed].some(({ updateEntry, isDamaged }) => updateEntry || isDamaged);
  const stats = [
    { label: storage.used, value: formatBytes(getStoredBytes(base) + getStoredBytes(detailed)) },
    { label: storage.free, value: freeBytes === null ? MISSING_VALUE : formatBytes(freeBytes) },
  ];
  return (
    <Card>
      <StatGrid variant="figure" stats={stats} />
      <CatalogNotice fallback={<UpdateCheckStatus isUpToDate={isUpToDate} />} />
    </Card>
  );
}
