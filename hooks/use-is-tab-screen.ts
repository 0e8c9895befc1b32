import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

/** True inside the tab navigator, whose bar covers the bottom safe area. */
export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
