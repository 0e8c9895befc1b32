import type { ReactElement } from 'react';
import { LegendSwatch, PoiSwatch } from '@/components/layers/LegendSwatch';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { drawLegendEntries, LEGEND_SECTIONS, type LegendSectionName } from '@/core/map-style/legend';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { POI_TYPES } from '@/core/places/place';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

const SECTION_NAMES = Object.keys(LEGEND_SECTIONS) as LegendSectionName[];

export function LegendScreen(): ReactElement {
  const { layers, search } = useStrings();
  const entries = drawLegendEntries(MAP_PALETTES[useTheme().name]);
  return (
    <Screen title={layers.legend}>
      {SECTION_NAMES.map((section) => (
        <ListSection
          key={section}
          title={layers.legendSections[section]}
          footer={layers.legendNotes[section]}
        >
          {LEGEND_SECTIONS[section].map((name) => (
            <ListRow
              key={name}
              title={layers.legendEntries[name]}
              leading={<LegendSwatch elements={entries[name]} />}
            />
          ))}
        </ListSection>
      ))}
      <ListSection title={layers.pointsOfInterest}>
        {POI_TYPES.map((type) => (
          <ListRow key={type} title={search.categories[type]} leading={<PoiSwatch type={type} />} />
        ))}
      </ListSection>
    </Screen>
  );
}
