import AsyncStorage from '@react-native-async-storage/async-storage';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createServices, type Services } from '@/core/services';
import { createFakePhone, type FakePhone } from '@/dev/fakes/fake-phone';
import { createFetchHttpClient } from '@/dev/fakes/fetch-http-client';
import { startMovementSimulator, type MovementSimulator } from '@/dev/fakes/movement-simulator';
import { DEFAULT_PORTS } from '@/dev/ports';
import { createSqlConnection } from '@/platform/sql-connection';
import { createOpfsFileSystem } from './opfs-file-system';

/** What the dev panel controls. Browser tests reach it as `window.preview`. */
export interface Preview {
  services: Services;
  phone: FakePhone;
  movement: MovementSimulator;
  providerServerUrl: string;
}

declare global {
  interface Window {
    preview: Preview;
  }
}

/** The fake phone's inputs survive a reload, which stands for a restart of the app. */
function restoreFakePhone(): FakePhone {
  const phone = createFakePhone({
    languageCode: navigator.language.slice(0, 2),
    ...JSON.parse(localStorage.getItem('preview.phone') ?? '{}'),
  });
  phone.store.subscribe((state) => localStorage.setItem('preview.phone', JSON.stringify(state)));
  return phone;
}

export function createPreview(): Preview {
  const parameters = new URLSearchParams(location.search);
  const mapHostUrl = `http://localhost:${Number(parameters.get('mapPort') ?? DEFAULT_PORTS.mapServer)}`;
  const providerServerUrl = `http://localhost:${Number(parameters.get('providerPort') ?? DEFAULT_PORTS.providerServer)}`;
  const phone = restoreFakePhone();
  const fileSystem = createOpfsFileSystem(() => phone.store.getState().freeBytes);

  const services = createServices({
    ...phone.adapters,
    device: {
      ...phone.adapters.device,
      setWindowTheme({ backgroundColor }) {
        document.body.style.backgroundColor = backgroundColor;
      },
    },
    mapHostUrl,
    fileSystem,
    http: createFetchHttpClient({ fileSystem, networkType: phone.adapters.networkType, providerServerUrl }),
    keyValueStore: AsyncStorage,
    sql: {
      openPackageDatabase: async (path) =>
        createSqlConnection(
          await deserializeDatabaseAsync(await fileSystem.readFile(path), { useNewConnection: true }),
        ),
      openUserDatabase: async (fileName) => createSqlConnection(await openDatabaseAsync(fileName)),
    },
  });
  phone.defineLocationTask(services.location.receiveFixes);
  return { services, phone, movement: startMovementSimulator(phone), providerServerUrl };
}
