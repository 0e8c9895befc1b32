import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ThemedText } from '@/components/ui/ThemedText';
import { getScaleBar } from '@/core/map/scale';
import { useServices } from '@/hooks/use-services';
import { useFormatter } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

export function ScaleBar(): ReactElement | null {
  const { mapController } = useServices();
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const scale = useStore(
    mapController.frameCamera,
    useShallow((camera) => camera && getScaleBar(camera)),
  );
  if (!scale) return null;
  return (
    <View
      style={[
        styles.bar,
        { width: scale.width, borderColor: colors.text, backgroundColor: colors.mapLabelFill },
      ]}
    >
      <ThemedText variant="captionStrong" allowFontScaling={false} numberOfLines={1} style={styles.label}>
        {formatDistance(scale.distanceM).replace(/[.,]0(?=\s)/, '')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: 1.5, borderTopWidth: 0 },
  label: { fontSize: 12, textAlign: 'center' },
});
