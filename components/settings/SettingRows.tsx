import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPackageStatus } from '@/components/packages/package-status';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import type { NightMode } from '@/core/settings/settings';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMapPackage } from '@/hooks/use-map-package';
import { useSetting } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { LanguagePicker } from './LanguagePicker';

const NIGHT_MODES: NightMode[] = ['day', 'night', 'auto'];

function ControlRow({ children, ...rowProps }: PropsWithChildren<ListRowProps>): ReactElement {
  return (
    <>
      <ListRow {...rowProps} />
      <View style={styles.control}>{children}</View>
    </>
  );
}

export function LanguageRow(): ReactElement {
  const { settings } = useStrings();
  return (
    <ControlRow title={settings.language} leading={<IconTile icon="translate" color="blue" />}>
      <LanguagePicker />
    </ControlRow>
  );
}

export function NightModeRow(): ReactElement {
  const { settings } = useStrings();
  const currentMode = useSetting('nightMode');
  const updateSettings = useUpdateSettings();
  return (
    <ControlRow
      title={settings.nightMap}
      subtitle={settings.nightModeHints[currentMode]}
      leading={<IconTile icon="weather-night" color="indigo" />}
    >
      <SegmentedControl
        label={settings.nightMap}
        options={NIGHT_MODES.map((value) => ({ value, label: settings.nightModes[value] }))}
        value={currentMode}
        onChange={(nightMode) => updateSettings({ nightMode })}
      />
    </ControlRow>
  );
}

export function MapStorageRow(): ReactElement {
  const { packages } = useStrings();
  const navigation = useAppNavigation();
  const base = useMapPackage('base');
  const detailed = useMapPackage('detailed');
  const statusLines = [base, detailed].map(
    (mapPackage) =>
      `${packages.names[mapPackage.id]}: ${getPackageStatus(mapPackage, packages).label.toLowerCase()}`,
  );
  return (
    <ListRow
      title={packages.storage.title}
      subtitle={statusLines.join('\n')}
      leading={<IconTile icon="download" color="teal" />}
      onPress={() => navigation.navigate('MapStorage')}
    />
  );
}

const styles = StyleSheet.create({ control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
