import type { AppState } from '@/domain/appState';
import type { Fix } from '@/domain/fixes';
import type { Press } from '@/domain/press';
import type { HistoryEntry, Place, SessionRecord } from '@/domain/sessions';
import type { AddressLabeler } from '@/services/addressLabeler/contract';
import type { AdService } from '@/services/ads/contract';
import type { Billing } from '@/services/billing/contract';
import type { Captures } from '@/services/captures/contract';
import type { Compass } from '@/services/compass/contract';
import type { ExactAlarms } from '@/services/exactAlarms/contract';
import type { Glances } from '@/services/glances/contract';
import type { Lifecycle } from '@/services/lifecycle/contract';
import type { Locator } from '@/services/location/contract';
import type { MapApps } from '@/services/mapApps/contract';
import type { PressInbox } from '@/services/pressInbox/contract';
import type { Privacy } from '@/services/privacy/contract';
import type { Reminders } from '@/services/reminders/contract';
import type { TextReader } from '@/services/textReader/contract';
import type { KeyValues } from '@/storage/appState';
import type { Database, Sql } from '@/storage/database';
import type { PhotoFiles } from '@/storage/photoFiles/contract';
import type { Queue } from '@/utils/queue';
import type { Store } from '@/utils/store';

/** Everything outside the app's own code. Tests supply local versions. */
export interface Device {
  connect(name: string): Promise<Sql>;
  newId(): string;
  /** True on Android, where the lock screen's estimate is a notification and needs that permission. */
  glancesNotify: boolean;
  keyValues: KeyValues;
  photoFiles: PhotoFiles;
  addressLabeler: AddressLabeler;
  ads: AdService;
  billing: Billing;
  captures: Captures;
  compass: Compass;
  exactAlarms: ExactAlarms;
  glances: Glances;
  lifecycle: Lifecycle;
  location: Locator;
  mapApps: MapApps;
  pressInbox: PressInbox;
  privacy: Privacy;
  reminders: Reminders;
  textReader: TextReader;
}

/** A search for the car's position that is under way. */
export interface Search {
  /** When the wait for a fix began; null while permission is being asked. */
  since: number | null;
  cancel(): void;
}

/** What the screens draw from. */
export interface Snapshot {
  active: SessionRecord | null;
  lastEnded: HistoryEntry | null;
  appState: AppState;
  search: Search | null;
  /** The active session's place before the driver last changed it. */
  placeToRestore: Place | null;
  /** A shortcut press made during the active session, waiting for the driver's answer. */
  waitingPress: Press | null;
  /** What the driver has yet to be told about the records: that their file is damaged, or was gone and left only photos. */
  mishap: 'damaged' | 'lost' | null;
  /** These count the changes, so that a list knows to load again. */
  historyVersion: number;
  plansVersion: number;
}

/** The running app, as every action takes it. */
export interface Runtime {
  device: Device;
  db: Database;
  state: Store<Snapshot>;
  /** Orders the updates of reminders and widgets. */
  glanceQueue: Queue;
  /** Orders the writes of `appState`. */
  appStateQueue: Queue;
  askedToNotify: boolean;
  /** What the receiver has reported while a Park button is in view, so that the tap finds a position waiting. */
  fixesInHand: Fix[];
}

/** For work that no one waits on and that is done again at the next launch or change, so a failure loses nothing. */
export function inBackground(work: Promise<unknown>): void {
  work.catch((error: unknown) => console.warn(error));
}
