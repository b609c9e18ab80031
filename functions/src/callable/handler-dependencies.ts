import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { LogEntry } from 'firebase-functions/logger';
import type { Models } from '../model/create-openai-compatible-models';
import type { QuotaStore } from '../quota/quota-store';

export interface HandlerDependencies extends Models {
  auth: Auth;
  firestore: Firestore;
  quotaStore: QuotaStore;
  /** Returns epoch milliseconds. */
  getTime(): number;
  writeLog(entry: LogEntry): void;
}
