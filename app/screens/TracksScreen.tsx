import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DatabaseErrorState } from '@/components/tracks/DatabaseErrorState';
import { SavedItemCard } from '@/components/tracks/SavedItemCard';
import { SavedItemMenu } from '@/components/tracks/SavedItemMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import type { SavedItem } from '@/core/tracks/saved-items';
import { useShowMap } from '@/hooks/use-app-navigation';
import { useSavedItems } from '@/hooks/use-saved-items';
import { useStrings } from '@/hooks/use-strings';

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function TracksScreen(): ReactElement {
  const { tracks } = useStrings();
  const showMap = useShowMap();
  const { data: items, error, refetch } = useSavedItems();
  const [menuItem, setMenuItem] = useState<SavedItem | null>(null);

  function renderPlaceholder(): ReactElement {
    if (error) return <DatabaseErrorState error={error} onRetry={refetch} />;
    if (!items) return <LoadingState />;
    return (
      <EmptyState
        icon="map-marker-path"
        title={tracks.emptyTitle}
        hint={tracks.emptyHint}
        action={{ label: tracks.openMap, onPress: showMap }}
      />
    );
  }

  return (
    <Screen title={tracks.title} isScrollable={false}>
      <FlatList
        data={error ? [] : items}
        renderItem={({ item }) => <SavedItemCard item={item} onOpenMenu={setMenuItem} />}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={renderPlaceholder()}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
      {menuItem && <SavedItemMenu item={menuItem} onClose={() => setMenuItem(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  separator: { height: 10 },
});
