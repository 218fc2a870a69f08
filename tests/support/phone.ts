import { launch } from '@/actions/launch';
import { addressLabeler } from '@/services/addressLabeler/local';
import { createLocalAds } from '@/services/ads/local';
import { createLocalBilling } from '@/services/billing/local';

import { openSqlite } from './sqlite';

export const DATABASE = 'parking-memo.db';
export const CAR = { lat: 35.681236, lng: 139.767125 };
export const ELSEWHERE = { lat: 35.6838, lng: 139.7702 };

/** Lets `ms` pass on Jest's fake clock, and whatever is under way finish. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const isDatabase = (bytes) => !bytes?.length || Buffer.from(bytes.subarray(0, 6)).toString() === 'SQLite';

const listeners = () => {
  const all = new Set();
  return {
    all,
    add: (listener) => {
      all.add(listener);
      return () => all.delete(listener);
    },
    emit: (value) => [...all].forEach((listener) => listener(value)),
  };
};

/** A phone whose storage, permissions, sensors and store a test can see and set. */
export function createPhone() {
  let sql;
  const connections = new Map();
  let life = 0;
  let ids = 0;
  const events = { fix: listeners(), heading: listeners(), lifecycle: listeners(), press: listeners() };
  const phone = {
    /** The bytes of each database as the app last left it, by name. */
    databases: new Map(),
    keyValues: new Map(),
    files: new Map(),
    captures: new Set(),
    access: 'precise',
    requestAccess: async () => phone.access,
    notifications: 'granted',
    notificationPrompts: 0,
    reminders: [],
    reminderDelayMs: 0,
    glance: null,
    presses: [],
    lines: [],
    adSupply: { available: true },
    store: { owned: false, outcome: 'purchased' },
    inForeground: true,
    /** Called before every statement and every write to a file or a setting; may throw. */
    beforeWrite: (_what) => {},
    events,

    fix: (accuracyM, place = CAR, ageMs = 0) => events.fix.emit({ ...place, accuracyM, takenAt: Date.now() - ageMs }),
    setForeground(inForeground) {
      phone.inForeground = inForeground;
      events.lifecycle.emit();
    },
    /** Makes the `step`th write from now fail, or kills the app there. Returns a check of whether it was reached. */
    breakAt(step, how) {
      let count = 0;
      phone.beforeWrite = (what) => {
        if (what === 'ROLLBACK' || count++ !== step) return;
        if (how === 'kill') phone.kill();
        else throw new Error('disk I/O error');
      };
      return () => count > step;
    },
    query: (source) => sql.raw.exec(source)[0]?.values ?? [],
    /** Ends the app at once. An open transaction is lost, and nothing that the old app does counts any more. */
    kill() {
      life++;
      Object.values(events).forEach(({ all }) => all.clear());
      for (const [name, { raw }] of connections) {
        raw.exec('SAVEPOINT killed; ROLLBACK');
        // sql.js cannot export a file that is no database, and nothing can have written to one.
        if (isDatabase(phone.databases.get(name))) phone.databases.set(name, raw.export());
        raw.close();
      }
      connections.clear();
    },
    async launch() {
      phone.kill();
      const runtime = await launch(phone.device());
      await pass();
      return runtime;
    },

    device() {
      const born = life;
      const guard = (what) => {
        if (born === life) phone.beforeWrite(what);
        if (born !== life) throw new Error('killed');
      };
      const write =
        (what, change) =>
        async (...args) => {
          guard(what);
          change(...args);
        };
      const whileAlive = (change) => async (value) => born === life && change(value);
      return {
        async connect(name) {
          sql = connections.get(name) ?? (await openSqlite(phone.databases.get(name), guard));
          connections.set(name, sql);
          return sql;
        },
        newId: () => `id-${++ids}`,
        glancesNotify: false,
        keyValues: {
          getItem: async (key) => phone.keyValues.get(key) ?? null,
          setItem: write('setting', (key, value) => phone.keyValues.set(key, value)),
        },
        photoFiles: {
          keep: write('keep file', (uri, filePath) => phone.files.set(filePath, uri)),
          remove: write('remove file', (filePath) => phone.files.delete(filePath)),
          list: async () => [...phone.files.keys()],
          open: async (filePath) => `file:///${filePath}`,
          release: () => {},
        },
        addressLabeler,
        ads: createLocalAds(phone.adSupply),
        billing: createLocalBilling(phone.store),
        captures: {
          discard: async (uri) => phone.captures.delete(uri),
          discardAll: async () => phone.captures.clear(),
        },
        compass: { watch: events.heading.add },
        exactAlarms: { status: async () => 'notNeeded', openSettings: async () => {}, askOnce: async () => {} },
        glances: { show: whileAlive((car) => (phone.glance = car)), keepMapSnapshot: async () => {} },
        lifecycle: { isInForeground: () => phone.inForeground, subscribe: events.lifecycle.add },
        location: {
          access: async () => phone.access,
          requestAccess: () => phone.requestAccess(),
          watch: events.fix.add,
        },
        mapApps: { walkTo: async () => {} },
        pressInbox: {
          list: async () => [...phone.presses],
          remove: write('remove press', (id) => (phone.presses = phone.presses.filter((press) => press.id !== id))),
          onChange: events.press.add,
        },
        privacy: { excludeFromBackup: async () => {} },
        reminders: {
          permission: async () => phone.notifications,
          requestPermission: async () => (phone.notificationPrompts++, (phone.notifications = 'granted')),
          waiting: async () =>
            phone.reminders.filter(({ at }) => at + phone.reminderDelayMs > Date.now()).map(({ id }) => id),
          replaceAll: whileAlive((reminders) => (phone.reminders = reminders)),
          onOpened: () => () => {},
        },
        textReader: { read: async () => phone.lines, warmUp: () => {} },
      };
    },
  };
  return phone;
}

/** Starts Jest's fake clock, and launches the app on a new phone. */
export async function freshInstall(now = Date.parse('2027-01-06T14:00:00+09:00')) {
  jest.useFakeTimers({ now });
  const phone = createPhone();
  return { phone, runtime: await phone.launch() };
}

export const activeSession = (runtime) => runtime.state.get().active?.session;
