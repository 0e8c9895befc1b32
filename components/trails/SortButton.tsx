import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { SORT_ORDERS, type SortOrder } from '@/core/trails/trail-list';
import { useStrings } from '@/hooks/use-strings';

interface SortButtonProps {
  sortOrder: SortOrder;
  /** What the order `nearest` measures from. */
  originType: 'position' | 'mapCenter';
  onChange(sortOrder: SortOrder): void;
}

export function SortButton({ sortOrder, originType, onChange }: SortButtonProps): ReactElement {
  const { common, trails } = useStrings();
  const [isOpen, setIsOpen] = useState(false);

  function selectOrder(order: SortOrder): void {
    setIsOpen(false);
    onChange(order);
  }

  function renderOption(order: SortOrder): ReactElement {
    const isSelected = order === sortOrder;
    return (
      <Touchable
        key={order}
        role="radio"
        aria-checked={isSelected}
        onPress={() => selectOrder(order)}
        style={styles.option}
      >
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'tint' : 'textMuted'}
        />
        <View style={styles.optionText}>
          <ThemedText>{trails.sortOrders[order]}</ThemedText>
          {order === 'nearest' && (
            <ThemedText variant="caption" color="textMuted">
              {trails.sortOrigins[originType]}
            </ThemedText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <Button
        label={trails.sortOrders[sortOrder]}
        icon="sort"
        variant="text"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Dialog title={trails.sortTitle} onCancel={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={trails.sortTitle}>
            {SORT_ORDERS.map(renderOption)}
          </View>
          <Button label={common.cancel} variant="outlined" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingHorizontal: SPACING.sm },
  option: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  optionText: { flex: 1 },
});
