import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { NameDialog } from '@/components/ui/NameDialog';
import type { SavedItemReference } from '@/core/tracks/saved-items';
import { useSavedItemMutations } from '@/hooks/use-saved-items';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';

interface SavedItemDialogProps {
  item: SavedItemReference;
  onClose(): void;
}

export function RenameItemDialog({ item, onClose }: SavedItemDialogProps): ReactElement {
  const { common } = useStrings();
  const { renameItem } = useSavedItemMutations(item);
  return (
    <NameDialog
      title={common.rename}
      initialName={item.name}
      onSave={(name) => renameItem(name).then(onClose)}
      onCancel={onClose}
    />
  );
}

export function DeleteItemDialog({
  item,
  onClose,
  onDeleted,
}: SavedItemDialogProps & { onDeleted?(): void }): ReactElement {
  const { common, tracks } = useStrings();
  const showToast = useToast();
  const { deleteItem } = useSavedItemMutations(item);

  function confirmDeletion(): void {
    onClose();
    deleteItem().then(onDeleted, () => showToast(common.actionFailed));
  }

  return (
    <ConfirmDialog
      title={tracks.deleteTitles[item.type]}
      message={tracks.deleteMessage(item.name)}
      confirmLabel={common.delete}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
