import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/constants/theme';
import type { ElevationProfile } from '@/core/elevation/elevation-profile';
import { LineMapPreview, type LineMapPreviewProps } from './LineMapPreview';
import { ProfileChart } from './ProfileChart';

interface LinePreviewProps extends Omit<LineMapPreviewProps, 'cursorDistanceM'>, PropsWithChildren {
  profile: ElevationProfile | null;
}

/** A card with a line's figures (`children`), its map and its profile. Scrubbing moves a marker on the map. */
export function LinePreview({ profile, children, ...mapProps }: LinePreviewProps): ReactElement {
  const [cursorDistanceM, setCursorDistanceM] = useState<number | null>(null);
  return (
    <Card style={styles.card}>
      <View style={styles.section}>{children}</View>
      <LineMapPreview {...mapProps} cursorDistanceM={cursorDistanceM} />
      {profile && (
        <>
          <Divider />
          <View style={styles.section}>
            <ProfileChart profile={profile} markers={mapProps.markers} onScrub={setCursorDistanceM} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
