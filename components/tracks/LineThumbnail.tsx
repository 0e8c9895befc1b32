import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIUS } from '@/constants/theme';
import { getThumbnailStart, THUMBNAIL_EXTENT } from '@/core/geo/line-thumbnail';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

const MARGIN = 22;
const VIEW_SIZE = THUMBNAIL_EXTENT + 2 * MARGIN;

interface LineThumbnailProps {
  /** From `createThumbnailPath`. */
  path: string;
  size?: number;
}

/** A small drawing of a line, with a ring at its start. Large text needs its space for the name. */
export function LineThumbnail({ path, size = 68 }: LineThumbnailProps): ReactElement | null {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  const start = getThumbnailStart(path);
  return (
    <View aria-hidden style={{ backgroundColor: colors.tintFill, borderRadius: RADIUS.sm }}>
      <Svg width={size} height={size} viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.tint}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {start && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={7}
            fill={colors.surface}
            stroke={colors.tint}
            strokeWidth={4}
          />
        )}
      </Svg>
    </View>
  );
}
