import type { ViewStyle } from 'react-native';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';

export const BANNER_STYLE: ViewStyle = {
  ...FLOATING_SHADOW,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.sm,
  borderRadius: RADIUS.lg,
};
