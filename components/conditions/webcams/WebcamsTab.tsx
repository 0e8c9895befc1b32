import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { NoDataState } from '@/components/conditions/NoDataState';
import { ProviderCredit } from '@/components/conditions/ProviderCredit';
import { SPACING } from '@/constants/theme';
import { sortByDistance } from '@/core/geo/sort-by-distance';
import { useConditionsTime, useFeedRows } from '@/hooks/use-conditions';
import { useReferencePoints } from '@/hooks/use-reference-points';
import { useWebcamImages } from '@/hooks/use-webcam-images';
import { WebcamStatus } from './WebcamStatus';
import { TILE_MARGIN, WebcamTile } from './WebcamTile';

export function WebcamsTab(): ReactElement {
  const webcams = useFeedRows('webcams');
  const images = useWebcamImages();
  const nowMs = useConditionsTime();
  const { position, mapCenter } = useReferencePoints();
  const origin = position ?? mapCenter;
  const nearbyWebcams = useMemo(() => sortByDistance(webcams, origin), [webcams, origin]);

  if (webcams.length === 0) return <NoDataState name="webcams" />;
  return (
    <FlatList
      data={nearbyWebcams}
      numColumns={2}
      initialNumToRender={4}
      windowSize={5}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item: webcam, distanceM } }) => (
        <WebcamTile
          webcam={webcam}
          image={images.get(webcam.id) ?? null}
          distanceM={distanceM}
          nowMs={nowMs}
        />
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <WebcamStatus />
        </View>
      }
      ListFooterComponent={<ProviderCredit provider="roads" name="webcams" />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - TILE_MARGIN },
  header: { gap: SPACING.sm, paddingHorizontal: TILE_MARGIN, paddingBottom: SPACING.xs },
});
