import type { ComponentType, Ref } from 'react';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqliteConnection {
  /** Runs one statement. The caller serializes calls and issues BEGIN, COMMIT and ROLLBACK. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  close(): void;
}

export interface SqliteDriver {
  openConnection(): Promise<SqliteConnection>;
}

export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** A value that this platform's `FormData.append` sends as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Every `path` and `directory` is relative to the documents directory, which iOS moves on update. */
export interface FileStorage {
  /** Returns a URI that `Image` can display. */
  getUri(path: string): string;
  /** Moves the temporary file at `sourceUri` to `path`, and creates the parent directory. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects if the file does not exist. */
  readBase64(path: string): Promise<string>;
  /** Creates the parent directory, and replaces an existing file. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Returns lowercase hex. */
  calculateSha256(path: string): Promise<string>;
  /** Returns the path of each file in `directory`; none if the directory does not exist. */
  listFiles(directory: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  createJpegUploadPart(path: string): UploadPart;
}

export interface SharedFile {
  /** A file name without directory separators. */
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** A file in temporary storage that other apps can be given. */
export interface StagedFile extends Pick<SharedFile, 'name' | 'mimeType'> {
  uri: string;
}

export interface ShareSheet {
  /** Stores `file`, so that an export of many files holds only one in memory. */
  stageFile(file: SharedFile): Promise<StagedFile>;
  shareFiles(files: StagedFile[]): Promise<'shared' | 'cancelled'>;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export type LocationResult =
  | { status: 'found'; coordinates: Coordinates; accuracyMeters: number }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Requests the permission if necessary. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface NetworkStatus {
  isOnline(): boolean;
  /** Calls `listener` after each change of `isOnline()`. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface PhotoLibrary {
  /** Returns the URI of the chosen image, or null if the user cancels. */
  pickPhoto(): Promise<string | null>;
}

export interface ImageResizer {
  /** Returns the URI of an upright temporary JPEG. An image within `maxEdgePx` keeps its size. */
  resizeToJpeg(sourceUri: string, maxEdgePx: number): Promise<string>;
}

export interface CameraHandle {
  /** Returns the URI of a temporary image file. */
  capturePhoto(): Promise<string>;
}

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

/** A viewfinder that fills its parent and requests the permission when it mounts. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onStatusChange(status: CameraStatus): void;
}

/** A map that fills its parent and keeps `pin` in view. */
export interface MapViewProps {
  pin: Coordinates | null;
  /** False inside a scrolling screen, where the map must not capture drags. */
  isInteractive: boolean;
  accessibilityLabel: string;
  onPress?(coordinates: Coordinates): void;
}

/** The system picker, open while it is mounted. It calls exactly one of the two callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** IANA name of the zone in which the user picks. Defaults to the device's zone. */
  timeZone?: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Every device capability that the app uses. The entry point passes one set to `App`. */
export interface PlatformServices {
  sqlite: SqliteDriver;
  keychain: Keychain;
  files: FileStorage;
  shareSheet: ShareSheet;
  location: LocationProvider;
  network: NetworkStatus;
  createWebSocket(url: string): WebSocket;
  photoLibrary: PhotoLibrary;
  imageResizer: ImageResizer;
  CameraView: ComponentType<CameraViewProps>;
  /** Null on Android when no Google Maps key is configured. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
