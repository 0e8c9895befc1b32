import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { SelectedLine } from '@/core/tracks/line-selection';
import type { SavedItemReference } from '@/core/tracks/saved-items';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShareGpx } from '@/hooks/use-share-gpx';
import { useShowLine } from '@/hooks/use-show-line';
import { useStrings } from '@/hooks/use-strings';
import { DeleteItemDialog, RenameItemDialog } from './SavedItemDialogs';

/** The frame of a track's or a plan's detail screen, with the actions that both have. */
export function SavedItemScreen({
  item,
  children,
}: PropsWithChildren<{ item: SelectedLine & SavedItemReference }>): ReactElement {
  const { common } = useStrings();
  const navigation = useAppNavigation();
  const showLine = useShowLine();
  const { shareSavedItem, isSharing } = useShareGpx();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  const actions = (
    <>
      <IconButton icon="pencil-outline" label={common.rename} onPress={() => setDialog('rename')} />
      <IconButton
        icon="delete-outline"
        color="danger"
        label={common.delete}
        isDisabled={isSharing}
        onPress={() => setDialog('delete')}
      />
    </>
  );
  const footer = (
    <ButtonRow>
      <Button label={common.showOnMap} variant="outlined" onPress={() => showLine(item)} />
      <Button
        label={common.shareGpx}
        icon="share-variant"
        isBusy={isSharing}
        onPress={() => shareSavedItem(item)}
      />
    </ButtonRow>
  );

  return (
    <>
      <Screen title={item.name} actions={actions} footer={footer}>
        {children}
      </Screen>
      {dialog === 'rename' && <RenameItemDialog item={item} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && (
        <DeleteItemDialog
          item={item}
          onClose={() => setDialog(null)}
          onDeleted={() => navigation.popTo('Tabs')}
        />
      )}
    </>
  );
}
