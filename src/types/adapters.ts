import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {VideoAdapter} from './video';

export type Unsubscribe = () => void;

interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** The device keychain. On iOS its items survive a reinstall. */
export interface SecureStorageAdapter extends StorageAdapter {
  /** Without `isAvailableWhileLocked`, a write on a locked iPhone rejects and deletes the item. */
  setItem(
    key: string,
    value: string,
    options?: {isAvailableWhileLocked: boolean},
  ): Promise<void>;
}

/** Unencrypted storage: callers encrypt medical data before they write it. */
export interface KeyValueStorageAdapter extends StorageAdapter {
  getAllKeys(): Promise<string[]>;
}

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

type DevicePlatform = 'ios' | 'android';

export interface DeviceAdapter {
  platform: DevicePlatform;
  /** The model, such as "iPhone" or "Google Pixel 9", for the list of signed-in devices. */
  name: string;
  /** BCP 47 tags in order of preference, such as `['nl-NL', 'en-GB']`. */
  getLanguageTags(): string[];
  /** Opens the dialler. Resolves to false on a device that has none, such as a tablet. */
  dialNumber(phoneNumber: string): Promise<boolean>;
  /** Hands an otpauth URI to an authenticator app. Resolves to false when none is installed. */
  openAuthenticator(uri: string): Promise<boolean>;
  /** Opens the operator's privacy statement. Rejects on a device that has no browser. */
  openPrivacyStatement(): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export type PermissionName = 'camera' | 'microphone' | 'notifications';

/** `unavailable` means that the device lacks the hardware. */
export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface PermissionsAdapter {
  /** Never prompts. A permission that has not been requested yet is `denied`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt unless the user has already given a final answer. */
  request(name: PermissionName): Promise<PermissionStatus>;
}

export interface FileMetadata {
  name: string;
  /** As reported by the source; `application/octet-stream` when unknown. */
  mimeType: string;
  sizeBytes: number;
}

/** A temporary file. `uri` works in `Image` and `PdfView` until the app restarts: never persist it. */
export interface LocalFile extends FileMetadata {
  uri: string;
}

/** A durable private copy. It is JSON-serialisable and stays valid across restarts and updates. */
export interface StoredFile extends FileMetadata {
  key: string;
}

export type PickResult =
  | {status: 'picked'; files: LocalFile[]}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

/**
 * Each method requests the permission it needs and rejects when the picker fails. Photos in HEIC
 * format arrive as JPEG.
 * Callers enforce the limits on size, type and count: not every system picker does.
 */
export interface PickerAdapter {
  takePhoto(): Promise<PickResult>;
  pickPhotos(maxFileCount: number): Promise<PickResult>;
  /** JPEG, PNG, HEIC and PDF files from the system's file browser. */
  pickDocuments(): Promise<PickResult>;
  pickPdf(): Promise<PickResult>;
  pickCsv(): Promise<PickResult>;
}

export interface TransferRequest {
  /** Absolute URL. */
  url: string;
  headers: Record<string, string>;
  /** The transfer is aborted when no bytes move for this long. */
  stallTimeoutMs: number;
  signal?: AbortSignal;
}

/** A multipart POST that carries the file in the part named `file`. */
export interface UploadRequest extends TransferRequest {
  file: LocalFile | StoredFile;
  fields: Record<string, string>;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadRequest extends TransferRequest {
  method: 'GET' | 'POST';
  /** Sent as `application/json`. */
  jsonBody?: unknown;
  /** With its extension. The share sheet and the save dialog show it. */
  fileName: string;
}

export type DownloadResponse =
  | {isSuccess: true; status: number; file: LocalFile}
  | {isSuccess: false; status: number; body: string};

/**
 * Files are private to the app and excluded from backups. `upload` and `download` resolve for
 * every HTTP status, and reject on a network failure, a stall or an abort.
 */
export interface FilesAdapter {
  store(file: LocalFile): Promise<StoredFile>;
  /** A temporary URI for showing a stored file. Rejects when the file no longer exists. */
  getUri(file: StoredFile): Promise<string>;
  upload(request: UploadRequest): Promise<UploadResponse>;
  download(request: DownloadRequest): Promise<DownloadResponse>;
  /** Does nothing when the file no longer exists. */
  remove(file: LocalFile | StoredFile): Promise<void>;
  /** Removes picked and downloaded files, and keeps stored ones. */
  clearTemporary(): Promise<void>;
  /** Removes every stored, picked and downloaded file. */
  clear(): Promise<void>;
  /** Offers the file to other apps, which is also how it is printed. Rejects when none accepts it. */
  share(file: LocalFile): Promise<void>;
  /** Lets the user choose where to save a copy. */
  save(file: LocalFile): Promise<'saved' | 'cancelled'>;
}

export interface PushToken {
  token: string;
  platform: DevicePlatform;
}

export interface NotificationData {
  kind: string;
  patientId: string | null;
  targetId: string | null;
}

export interface PushMessage {
  title: string;
  body: string;
  data: NotificationData;
}

export interface NotificationsAdapter {
  /**
   * Registers with the platform's push channel, then calls `listener` with the current token and
   * on each renewal. It is never called on a device or build that has no push channel.
   * Request the notifications permission first: iOS otherwise prompts for it here.
   */
  subscribeToToken(listener: (token: PushToken) => void): Unsubscribe;
  /**
   * Invalidates this device's token, if it has one. The next `subscribeToToken` registers again.
   * Rejects on Android without a network.
   */
  deleteToken(): Promise<void>;
  /** Messages that arrive in the foreground. They are shown only when passed to `display`. */
  subscribeToMessages(listener: (message: PushMessage) => void): Unsubscribe;
  /** A tap without a subscriber, such as the one that started the app, goes to the next subscriber. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
  display(message: PushMessage): Promise<void>;
  /** Removes this app's notifications from the notification centre. */
  clear(): Promise<void>;
}

export interface PdfViewProps {
  /** The `uri` of a `LocalFile`. */
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onLoad?: (pageCount: number) => void;
  onError: (error: Error) => void;
}

/** Everything the app needs from the device. Each entry point passes its own implementation. */
export interface Adapters {
  secureStorage: SecureStorageAdapter;
  keyValueStorage: KeyValueStorageAdapter;
  connectivity: ConnectivityAdapter;
  device: DeviceAdapter;
  permissions: PermissionsAdapter;
  picker: PickerAdapter;
  files: FilesAdapter;
  notifications: NotificationsAdapter;
  video: VideoAdapter;
  PdfView: ComponentType<PdfViewProps>;
}
