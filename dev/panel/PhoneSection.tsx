import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FileSystem, ShareRequest } from '@/core/adapters';
import { PanelSection, Select, type PanelProps } from './controls';

async function downloadSharedFile(fileSystem: FileSystem, { path, mimeType }: ShareRequest): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([(await fileSystem.readFile(path)).slice()], { type: mimeType }));
  link.download = path.split('/').at(-1)!;
  link.click();
}

export function PhoneSection({ preview }: PanelProps): ReactElement {
  const { setState } = preview.phone.store;
  const { networkType, freeBytes, appState, notification, dialledNumber, clipboardText, sharedFile } =
    useStore(preview.phone.store);
  const isLocked = appState === 'background';

  function toggleScreenLock(): void {
    document.body.style.visibility = isLocked ? 'visible' : 'hidden';
    setState({ appState: isLocked ? 'active' : 'background' });
  }

  return (
    <PanelSection title="Phone">
      <Select
        label="Network"
        options={['wifi', 'cellular', 'none']}
        value={networkType}
        onChange={(value) => setState({ networkType: value })}
      />
      <label>
        Free space (MB)
        <input
          type="number"
          min={0}
          value={freeBytes / 1e6}
          onChange={(event) => setState({ freeBytes: Number(event.target.value) * 1e6 })}
        />
      </label>
      <button onClick={toggleScreenLock}>{isLocked ? 'Unlock screen' : 'Lock screen'}</button>
      <button onClick={() => location.reload()}>Kill and reopen</button>
      {notification && (
        <p>
          Notification: {notification.title}. {notification.body}
        </p>
      )}
      {dialledNumber && <p>Dialler: {dialledNumber}</p>}
      {clipboardText && <p>Clipboard: {clipboardText}</p>}
      {sharedFile && (
        <button onClick={() => downloadSharedFile(preview.services.fileSystem, sharedFile)}>
          Save the shared file
        </button>
      )}
    </PanelSection>
  );
}
