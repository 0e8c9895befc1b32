import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { getSavedItemLine, type SavedItem } from '@/core/tracks/saved-items';
import { useServices } from '@/hooks/use-services';
import { useShareGpx } from '@/hooks/use-share-gpx';
import { useShowLine } from '@/hooks/use-show-line';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { DeleteItemDialog, RenameItemDialog } from './SavedItemDialogs';

/** The actions of one card of the list. */
export function SavedItemMenu({ item, onClose }: { item: SavedItem; onClose(): void }): ReactElement {
  const { userDatabase } = useServices();
  const { common } = useStrings();
  const { colors } = useTheme();
  const showToast = useToast();
  const showLine = useShowLine();
  const { shareSavedItem, isSharing } = useShareGpx();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  function showOnMap(): void {
    onClose();
    getSavedItemLine(userDatabase, item).then(showLine, () => showToast(common.actionFailed));
  }

  // The menu stays open meanwhile, because iOS dismisses a share sheet together with the modal beneath it.
  function shareItem(): void {
    if (!isSharing) shareSavedItem(item, onClose);
  }

  if (step === 'rename') return <RenameItemDialog item={item} onClose={onClose} />;
  if (step === 'delete') return <DeleteItemDialog item={item} onClose={onClose} />;
  return (
    <Dialog title={item.name} onCancel={onClose}>
      <ListSection>
        <ListRow
          title={common.shareGpx}
          leading={<IconTile icon="share-variant" color="teal" />}
          trailing={isSharing ? <ActivityIndicator aria-label={common.loading} color={colors.tint} /> : null}
          onPress={shareItem}
        />
        <ListRow
          title={common.showOnMap}
          leading={<IconTile icon="map" color="indigo" />}
          trailing={null}
          onPress={showOnMap}
        />
        <ListRow
          title={common.rename}
          leading={<IconTile icon="pencil" color="grey" />}
          trailing={null}
          onPress={() => setStep('rename')}
        />
        <ListRow
          title={common.delete}
          titleColor="danger"
          leading={<IconTile icon="delete" color="danger" />}
          trailing={null}
          onPress={() => setStep('delete')}
        />
      </ListSection>
      <Button label={common.cancel} variant="outlined" onPress={onClose} />
    </Dialog>
  );
}
