import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SPACING } from '@/constants/theme';
import type { TrailGuide } from '@/core/trails/trail-guide';
import { summarizeRegions } from '@/core/trails/trail-list';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { RegionMap } from './RegionMap';

export function RegionOverview({
  trailGuide: { trails, outlines },
}: {
  trailGuide: TrailGuide;
}): ReactElement {
  const strings = useStrings().trails;
  const { formatQuantity } = useFormatter();
  const isLargeText = useIsLargeText();
  const navigation = useAppNavigation();

  if (trails.length === 0)
    return (
      <EmptyState
        icon="hiking"
        title={strings.emptyTitle}
        hint={strings.emptyHint}
        action={{ label: strings.openMapStorage, onPress: () => navigation.navigate('MapStorage') }}
      />
    );

  return (
    <>
      <ListSection>
        <View style={styles.overviewMap}>
          <RegionMap outlines={outlines} trails={trails} />
        </View>
        <ListRow
          title={strings.regions.all}
          value={strings.trailCount(trails.length)}
          leading={<IconTile icon="hiking" color="teal" />}
          onPress={() => navigation.navigate('TrailList', { region: 'all' })}
        />
      </ListSection>
      <ListSection title={strings.regionsHeading} footer={strings.sourceNote}>
        {summarizeRegions(trails).map(({ region, trailCount, lengthM }) => (
          <ListRow
            key={region}
            title={strings.regions[region]}
            subtitle={`${strings.trailCount(trailCount)} · ${formatQuantity(lengthM / 1000, 'km')}`}
            leading={
              !isLargeText && (
                <View style={styles.rowMap}>
                  <RegionMap outlines={outlines} highlightedRegion={region} />
                </View>
              )
            }
            onPress={() => navigation.navigate('TrailList', { region })}
          />
        ))}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  overviewMap: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: SPACING.md },
  rowMap: { width: 76 },
});
