import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StoredImage } from '@/components/conditions/StoredImage';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Webcam } from '@/core/conditions/road-records';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useTheme } from '@/hooks/use-theme';
import { useWebcamImages } from '@/hooks/use-webcam-images';

interface WebcamViewPickerProps {
  views: Webcam[];
  selectedId: string;
  onSelect(webcamId: string): void;
}

/** Thumbnails of one site's views. */
export function WebcamViewPicker({ views, selectedId, onSelect }: WebcamViewPickerProps): ReactElement {
  const { colors } = useTheme();
  const { formatWebcamView } = useConditionsFormatter();
  const images = useWebcamImages();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.views}
    >
      {views.map(({ id, name, description }) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={formatWebcamView(description) || name}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[
            styles.thumbnail,
            {
              backgroundColor: colors.fill,
              borderColor: id === selectedId ? colors.tint : colors.background,
            },
          ]}
        >
          <StoredImage path={images.get(id)?.imagePath ?? null} resizeMode="cover" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  views: { gap: SPACING.xs },
  thumbnail: { width: 88, height: 66, borderRadius: RADIUS.md, borderWidth: 3, overflow: 'hidden' },
});
