import type { ReactElement } from 'react';
import { LanguageRow, MapStorageRow, NightModeRow } from '@/components/settings/SettingRows';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCatalogRefresh } from '@/hooks/use-map-package';
import { useStrings } from '@/hooks/use-strings';

export function SettingsScreen(): ReactElement {
  const { common, settings } = useStrings();
  const navigation = useAppNavigation();
  useCatalogRefresh();

  return (
    <Screen title={common.tabs.Settings}>
      <ListSection title={settings.sections.map}>
        <MapStorageRow />
        <NightModeRow />
      </ListSection>
      <ListSection title={settings.sections.general}>
        <LanguageRow />
        <ListRow
          title={settings.units}
          value={settings.metric}
          leading={<IconTile icon="ruler" color="green" />}
        />
      </ListSection>
      <ListSection title={settings.sections.app}>
        <ListRow
          title={settings.about.title}
          leading={<IconTile icon="information" color="grey" />}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          title={settings.disclaimer.title}
          leading={<IconTile icon="alert" color="orange" />}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </ListSection>
    </Screen>
  );
}
