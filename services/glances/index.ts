import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';

import type { ParkedCar } from '@/domain/parkedCar';

import { saveSmallerPicture } from '../smallerPicture';
import type { Glances } from './contract';
import { system } from './system';

let shownCar: ParkedCar | null = null;

/** Named after the session and the pin, so that a map of any other place is never found. */
const mapName = (car: ParkedCar | null): string | null =>
  car?.pin ? `${car.sessionId}_${car.pin.lat}_${car.pin.lng}.png` : null;

/** Deletes every map but the shown car's, and returns that one's address. */
function sweepMaps(): string | null {
  const folder = system.mapFolder();
  let kept: string | null = null;
  for (const map of folder.exists ? folder.list() : []) {
    if (map.name === mapName(shownCar)) kept = map.uri;
    else map.delete();
  }
  return kept;
}

function draw(now: number): Promise<void> {
  const mapUri = sweepMaps();
  return shownCar ? system.show(shownCar, mapUri, now) : system.clear();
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
    const folder = system.mapFolder();
    folder.create({ idempotent: true });
    const picture = `data:image/png;base64,${pngBase64}`;
    const uri = await saveSmallerPicture(picture, () => system.mapWidthPx, { format: SaveFormat.PNG });
    await new File(uri).move(new File(folder, name), { overwrite: true });
    await draw(Date.now());
  },
};
