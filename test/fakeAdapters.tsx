import {View} from 'react-native';
import type {
  Adapters,
  KeyValueStorageAdapter,
  LocalFile,
  PdfViewProps,
  PickResult,
  StoredFile,
} from '../src/types/adapters';
import {createFakeVideo} from './fakeVideo';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  const storage: KeyValueStorageAdapter = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    clear: async () => items.clear(),
    getAllKeys: async () => [...items.keys()],
  };
  return {...storage, items};
}

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

const createPick = () =>
  jest.fn(async (): Promise<PickResult> => ({status: 'cancelled'}));
const createSubscribe = () => jest.fn(() => () => {});
const createAsyncMock = () => jest.fn(async () => {});

function FakePdfView({accessibilityLabel}: PdfViewProps) {
  return <View accessible role="document" aria-label={accessibilityLabel} />;
}

/** In-memory storage and connectivity; every other method is a `jest.fn`. */
export function createFakeAdapters() {
  return {
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    device: {
      platform: 'ios',
      name: 'iPhone',
      getLanguageTags: jest.fn(() => ['en-GB']),
      dialNumber: jest.fn(async () => true),
      openAuthenticator: jest.fn(async () => true),
      openPrivacyStatement: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
    permissions: {
      check: jest.fn().mockResolvedValue('granted'),
      request: jest.fn().mockResolvedValue('granted'),
    },
    picker: {
      takePhoto: createPick(),
      pickPhotos: createPick(),
      pickDocuments: createPick(),
      pickPdf: createPick(),
      pickCsv: createPick(),
    },
    files: {
      store: jest.fn(async ({uri, ...metadata}: LocalFile) => ({
        ...metadata,
        key: uri,
      })),
      getUri: jest.fn(async ({key}: StoredFile) => key),
      upload: jest.fn(),
      download: jest.fn(),
      remove: createAsyncMock(),
      clear: createAsyncMock(),
      clearTemporary: createAsyncMock(),
      share: createAsyncMock(),
      save: jest.fn().mockResolvedValue('saved'),
    },
    notifications: {
      subscribeToToken: createSubscribe(),
      deleteToken: createAsyncMock(),
      subscribeToMessages: createSubscribe(),
      subscribeToTaps: createSubscribe(),
      display: createAsyncMock(),
      clear: createAsyncMock(),
    },
    video: createFakeVideo(),
    PdfView: FakePdfView,
  } satisfies Adapters;
}
