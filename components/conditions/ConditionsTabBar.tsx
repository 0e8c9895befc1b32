import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import type { Topic } from '@/core/conditions/feed';
import type { ConditionsParamList } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';
import { RefreshMessage } from './RefreshMessage';

type TabName = keyof ConditionsParamList;

const TAB_TOPICS: Record<TabName, Topic> = {
  Roads: 'roads',
  Webcams: 'webcams',
  Weather: 'weather',
  WeatherMap: 'weatherMap',
};
const TAB_NAMES = Object.keys(TAB_TOPICS) as TabName[];

function getSelectedTab({ routes, index }: NavigationState): TabName {
  return routes[index]!.name as TabName;
}

export function getSelectedTopic(state: NavigationState): Topic {
  return TAB_TOPICS[getSelectedTab(state)];
}

/** The nested navigator's bar, with the reason below it while Refresh is disabled. */
export function ConditionsTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { common, conditions } = useStrings();
  return (
    <View style={styles.bar}>
      <SegmentedControl
        role="tab"
        label={common.tabs.Conditions}
        options={TAB_NAMES.map((name) => ({ value: name, label: conditions.tabs[name] }))}
        value={getSelectedTab(state)}
        onChange={(name) => navigation.navigate(name)}
      />
      <RefreshMessage topic={getSelectedTopic(state)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.sm },
});
