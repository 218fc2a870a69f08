import { File } from 'expo-file-system';

import type { ParkedCar } from '@/domain/parkedCar';
import { thumbnailModule } from '@/modules/phone';

import type { Glances } from './contract';
import { surfaces } from './surfaces';

let shownCar: ParkedCar | null = null;

/** Named after the session and the pin, so that a map of any other place is never found. */
const mapName = (car: ParkedCar | null): string | null =>
  car?.pin ? `${car.sessionId}_${car.pin.lat}_${car.pin.lng}.png` : null;

/** Deletes every map but the shown car's, and returns that one's address. */
function sweepMaps(): string | null {
  const folder = surfaces.mapFolder();
  let kept: string | null = null;
  for (const map of folder.exists ? folder.list() : []) {
    if (map.name === mapName(shownCar)) kept = map.uri;
    else map.delete();
  }
  return kept;
}

function draw(now: number): Promise<void> {
  const mapUri = sweepMaps();
  return shownCar ? surfaces.show(shownCar, mapUri, now) : surfaces.clear();
}

export const glances: Glances = {
  async show(car, now) {
    shownCar = car;
    await draw(now);
  },
  async keepMapSnapshot(car, pngBase64) {
    const name = mapName(car);
    // The session may have ended, or the pin moved, while the picture was being taken.
    if (name === null || name !== mapName(shownCar)) return;
    const folder = surfaces.mapFolder();
    folder.create({ idempotent: true });
    await thumbnailModule().save(pngBase64, surfaces.mapSidePx, new File(folder, name).uri);
    await draw(Date.now());
  },
};
