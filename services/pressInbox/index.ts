import { Directory, File, Paths } from 'expo-file-system';
import * as v from 'valibot';

import type { Press } from '@/domain/press';

import type { PressInbox } from './contract';

const moment = v.pipe(v.number(), v.safeInteger());

/** What PressRecorder.swift and ParkActivity.kt write, as `presses/<id>.json`. */
const pressFile = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.string(),
    pressedAt: moment,
    fixes: v.array(
      v.object({
        lat: v.number(),
        lng: v.number(),
        accuracyM: v.number(),
        takenAt: moment,
        speed: v.optional(v.number()),
      }),
    ),
    search: v.picklist(['pending', 'finished', 'denied']),
  }),
);

const fileName = (id: string): string => `${id}.json`;

function inbox(): Directory {
  const folder = new Directory(Paths.document, 'presses');
  folder.create({ idempotent: true });
  return folder;
}

function readPress(entry: Directory | File): Press[] {
  // An atomic write goes through a file of another name, which may be gone by the time it is read.
  if (!(entry instanceof File) || entry.extension !== '.json') return [];
  const { success, output } = v.safeParse(pressFile, entry.textSync());
  return success && entry.name === fileName(output.id) ? [output] : [];
}

function watchInbox(listener: () => void): () => void {
  try {
    const watch = inbox().watch(() => listener());
    return () => watch.remove();
  } catch (error) {
    // A full disk must not keep the app from opening. Presses are still looked for whenever it comes to the front.
    console.warn(error);
    return () => {};
  }
}

export const pressInbox: PressInbox = {
  list: async () =>
    inbox()
      .list()
      .flatMap(readPress)
      .sort((a, b) => a.pressedAt - b.pressedAt),
  async remove(id) {
    const file = new File(inbox(), fileName(id));
    if (file.exists) file.delete();
  },
  onChange(listener) {
    const stop = watchInbox(listener);
    // A shortcut that opens the app can write its press after launch has looked and before anything listens.
    listener();
    return stop;
  },
};
