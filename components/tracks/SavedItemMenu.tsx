import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog, DialogSequence } from '@/components/ui/Dialog';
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

interface SavedItemMenuProps {
  item: SavedItem;
  onClose(): void;
}

type MenuStep = 'actions' | 'rename' | 'delete';

function ActionsDialog({
  item,
  onClose,
  onSelectStep,
}: SavedItemMenuProps & { onSelectStep(step: MenuStep): void }): ReactElement {
  const { userDatabase } = useServices();
  const { common } = useStrings();
  const { colors } = useTheme();
  const showToast = useToast();
  const showLine = useShowLine();
  const { shareSavedItem, isSharing } = useShareGpx();

  function showOnMap(): void {
    onClose();
    getSavedItemLine(userDatabase, item).then(showLine, () => showToast(common.actionFailed));
  }

  // The menu stays open meanwhile, because iOS dismisses a share sheet together with the modal beneath it.
  function shareItem(): void {
    if (!isSharing) shareSavedItem(item, onClose);
  }

  return (
    <Dialog title={item.name} onCancel={onClose}>
      <ListSection>
        <ListRow
          title={common.shareGpx}
          leading={<IconTile icon="share-variant" color="teal" />}
          trailing={
            isSharing ? <ActivityIndicator accessibilityLabel={common.loading} color={colors.tint} /> : null
          }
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
          onPress={() => onSelectStep('rename')}
        />
        <ListRow
          title={common.delete}
          titleColor="danger"
          leading={<IconTile icon="delete" color="danger" />}
          trailing={null}
          onPress={() => onSelectStep('delete')}
        />
      </ListSection>
      <Button label={common.cancel} variant="outlined" onPress={onClose} />
    </Dialog>
  );
}

/** The actions of one card of the list. */
export function SavedItemMenu(props: SavedItemMenuProps): ReactElement {
  const [step, setStep] = useState<MenuStep>('actions');
  return (
    <DialogSequence onCancel={props.onClose}>
      {step === 'actions' && <ActionsDialog {...props} onSelectStep={setStep} />}
      {step === 'rename' && <RenameItemDialog {...props} />}
      {step === 'delete' && <DeleteItemDialog {...props} />}
    </DialogSequence>
  );
}
