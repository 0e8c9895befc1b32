import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppVersion } from '@/components/settings/AppVersion';
import { MapCredits } from '@/components/settings/MapCredits';
import { CairnMark } from '@/components/ui/CairnMark';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ThemedText } from '@/components/ui/ThemedText';
import { useStrings } from '@/hooks/use-strings';
import { ASSET_CREDITS } from '@/locales/settings';

export function AboutScreen(): ReactElement {
  const { common, conditions, settings } = useStrings();
  const { about } = settings;

  return (
    <Screen title={about.title}>
      <Card style={styles.story}>
        <CairnMark size={64} />
        <ThemedText style={styles.storyText}>{about.story}</ThemedText>
      </Card>
      <ListSection title={about.privacy}>
        <ListRow
          title={about.locationTitle}
          subtitle={common.locationPrivacy}
          leading={<IconTile icon="shield-lock" color="green" />}
        />
        <ListRow
          title={about.noTrackingTitle}
          subtitle={about.noTracking}
          leading={<IconTile icon="eye-off" color="indigo" />}
        />
      </ListSection>
      <MapCredits />
      <ListSection title={about.conditions}>
        <ListRow title={about.roadConditions} subtitle={conditions.credits.roads} />
        <ListRow title={about.weather} subtitle={conditions.credits.weather} />
      </ListSection>
      <ListSection title={about.design}>
        <ListRow title={about.credits.font} subtitle={ASSET_CREDITS.font} />
        <ListRow title={about.credits.icons} subtitle={ASSET_CREDITS.icons} />
        <ListRow title={about.credits.renderer} subtitle={ASSET_CREDITS.renderer} />
      </ListSection>
      <AppVersion />
    </Screen>
  );
}

const styles = StyleSheet.create({
  story: { flexDirection: 'row', alignItems: 'center' },
  storyText: { flex: 1 },
});
