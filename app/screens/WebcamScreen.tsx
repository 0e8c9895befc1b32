import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RefreshButton } from '@/components/conditions/RefreshButton';
import { RefreshMessage } from '@/components/conditions/RefreshMessage';
import { WebcamStatus } from '@/components/conditions/webcams/WebcamStatus';
import { WebcamViewPicker } from '@/components/conditions/webcams/WebcamViewPicker';
import { ZoomableImage } from '@/components/conditions/ZoomableImage';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useConditionsTime, useFeedRows } from '@/hooks/use-conditions';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useShowConditionOnMap } from '@/hooks/use-show-condition-on-map';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { useWebcamImages } from '@/hooks/use-webcam-images';

/** A stored image at full size. Opening it makes no request. */
export function WebcamScreen({ route, navigation }: ScreenProps<'Webcam'>): ReactElement {
  const { webcamId } = route.params;
  const { colors } = useTheme();
  const { common, conditions } = useStrings();
  const strings = conditions.webcams;
  const { formatDateTime, formatAge } = useFormatter();
  const { formatWebcamView } = useConditionsFormatter();
  const nowMs = useConditionsTime();
  const showOnMap = useShowConditionOnMap();
  const webcams = useFeedRows('webcams');
  const image = useWebcamImages().get(webcamId);
  const webcam = webcams.find(({ id }) => id === webcamId);

  function describeTime(): string {
    if (!image) return strings.noImage;
    if (image.imageTimeMs === null) return strings.fetchedAt(formatDateTime(image.fetchedAtMs));
    return strings.takenAt(formatDateTime(image.imageTimeMs), formatAge(image.imageTimeMs, nowMs));
  }

  if (!webcam)
    return (
      <Screen title={strings.title}>
        <EmptyState
          icon="camera-off-outline"
          title={strings.removed}
          action={{ label: common.back, onPress: navigation.goBack }}
        />
      </Screen>
    );

  const views = webcams.filter(({ siteId }) => siteId === webcam.siteId);
  const viewName = formatWebcamView(webcam.description) || webcam.name;
  return (
    <Screen
      title={webcam.name}
      isScrollable={false}
      actions={
        <>
          <RefreshButton topic="webcams" label={conditions.refresh} variant="icon" />
          <IconButton
            icon="map-marker-outline"
            label={common.showOnMap}
            onPress={() => showOnMap({ point: webcam })}
          />
        </>
      }
    >
      <View style={[styles.image, { backgroundColor: colors.fill }]}>
        <ZoomableImage key={webcamId} path={image?.imagePath ?? null} label={viewName} />
      </View>
      <ScrollView bounces={false} style={styles.details} contentContainerStyle={styles.detailsContent}>
        <View>
          <ThemedText variant="bodyStrong">{viewName}</ThemedText>
          <ThemedText variant="detail" color="textMuted">
            {describeTime()}
          </ThemedText>
        </View>
        {views.length > 1 && (
          <WebcamViewPicker
            views={views}
            selectedId={webcamId}
            onSelect={(id) => navigation.setParams({ webcamId: id })}
          />
        )}
        <RefreshMessage topic="webcams" />
        <WebcamStatus />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, minHeight: '40%' },
  details: { flexGrow: 0 },
  detailsContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
