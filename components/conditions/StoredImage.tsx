import { skipToken, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

/** Photographs and charts are bright, so the night theme dims them. */
const NIGHT_OPACITY = 0.75;

interface StoredImageProps {
  /** A FileSystem path. Null, or a file that cannot be shown, gives a placeholder. */
  path: string | null;
  resizeMode: 'cover' | 'contain';
}

/** Fills its parent, which supplies the accessible name. */
export function StoredImage({ path, resizeMode }: StoredImageProps): ReactElement {
  const { fileSystem } = useServices();
  const isNight = useTheme().name === 'night';
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { data: uri, isError } = useQuery({
    queryKey: ['imageUri', path],
    queryFn: path === null ? skipToken : () => fileSystem.getImageUri(path),
  });
  const isMissing = path === null || isError || uri === failedUri;

  return (
    <View aria-hidden style={styles.frame}>
      {isMissing && <Icon name="camera-off-outline" size={28} color="textMuted" />}
      {!isMissing && uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={[StyleSheet.absoluteFill, isNight && { opacity: NIGHT_OPACITY }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
