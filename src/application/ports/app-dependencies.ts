import type { AuthGateway } from './auth-gateway';
import type { BackendApi } from './backend-api';
import type { Clock } from './clock';
import type { KeyValueStorage } from './key-value-storage';
import type { MediaStore } from './media-store';
import type { NetworkMonitor } from './network-monitor';
import type { NotificationScheduler } from './notification-scheduler';
import type { PhotoGateway } from './photo-gateway';
import type { RemoteRecordStore } from './remote-record-store';
import type { ShareGateway } from './share-gateway';
import type { SpeechRecognizer } from './speech-recognizer';

/** Everything outside the app's own code. An entry point creates these and passes them to `App`. */
export interface AppDependencies {
  auth: AuthGateway;
  backendApi: BackendApi;
  remoteRecordStore: RemoteRecordStore;
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  createId: () => string;
  /** ISO 3166-1 alpha-2 code of the device's region. */
  regionCode: string | null;
  mediaStore: MediaStore;
  photoGateway: PhotoGateway;
  speechRecognizer: SpeechRecognizer;
  notificationScheduler: NotificationScheduler;
  shareGateway: ShareGateway;
}
