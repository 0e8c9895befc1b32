import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '@/components/conditions/StoredImage';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Webcam, WebcamImage } from '@/core/conditions/road-records';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

export const TILE_MARGIN = 6;
const MAX_FONT_SCALE = 1.4;

interface WebcamTileProps {
  webcam: Webcam;
  image: WebcamImage | null;
  distanceM: number;
  nowMs: number;
}

export const WebcamTile = memo(function WebcamTile({
  webcam,
  image,
  distanceM,
  nowMs,
}: WebcamTileProps): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings().conditions.webcams;
  const { formatDistance } = useFormatter();
  const { formatRecentTime, formatWebcamView } = useConditionsFormatter();
  const navigation = useAppNavigation();

  function describeTime(): string {
    if (!image) return strings.noImage;
    if (image.imageTimeMs === null) return strings.fetchedAt(formatRecentTime(image.fetchedAtMs, nowMs));
    return formatRecentTime(image.imageTimeMs, nowMs);
  }

  return (
    <Touchable onPress={() => navigation.navigate('Webcam', { webcamId: webcam.id })} style={styles.tile}>
      <View style={[styles.image, { backgroundColor: colors.fill }]}>
        <StoredImage path={image?.imagePath ?? null} resizeMode="cover" />
      </View>
      <ThemedText variant="detailStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {webcam.name}
      </ThemedText>
      <ThemedText variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatWebcamView(webcam.description)}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {describeTime()} · {formatDistance(distanceM)}
      </ThemedText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { width: '50%', padding: TILE_MARGIN },
  image: { aspectRatio: 4 / 3, borderRadius: RADIUS.md, overflow: 'hidden', marginBottom: SPACING.xs },
});
