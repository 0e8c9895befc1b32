import type { ReactElement } from 'react';
import { formatDataDate } from '@/components/packages/package-status';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useMapPackage } from '@/hooks/use-map-package';
import { useInstalledPackage } from '@/hooks/use-installed-package';
import { useFormatter, useStrings } from '@/hooks/use-strings';

/** Every source that the catalog names for the Base map and an installed Detailed map. */
export function MapCredits(): ReactElement {
  const { about } = useStrings().settings;
  const formatter = useFormatter();
  const entries = [useMapPackage('base').entry, useInstalledPackage('detailed')?.entry];
  const sources = entries.flatMap((entry) => entry?.sources ?? []);
  const uniqueSources = new Map(sources.map((source) => [JSON.stringify(source), source]));
  const themeLabels: Record<string, string> = about.themes;
  const licenseLabels: Record<string, string> = about.licenses;

  return (
    <ListSection title={about.mapData}>
      {sources.length === 0 && <ListRow title={about.noMapData} titleColor="textMuted" />}
      {[...uniqueSources].map(([key, { theme, attribution, license, date }]) => {
        const licenseLabel = licenseLabels[license] ?? license;
        const terms = date ? `${licenseLabel} · ${formatDataDate(date, formatter)}` : licenseLabel;
        return (
          <ListRow
            key={key}
            title={themeLabels[theme] ?? about.otherTheme}
            subtitle={`${attribution}\n${terms}`}
          />
        );
      })}
    </ListSection>
  );
}
