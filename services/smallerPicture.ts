import { ImageManipulator, type SaveOptions } from 'expo-image-manipulator';

/** Saves a picture into the cache at the width that `widthFor` makes of its own, and returns the file's address. */
export async function saveSmallerPicture(
  uri: string,
  widthFor: (width: number) => number,
  options: SaveOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    const whole = await context.renderAsync();
    held.push(whole);
    const smaller = await context.resize({ width: Math.round(widthFor(whole.width)) }).renderAsync();
    held.push(smaller);
    return (await smaller.saveAsync(options)).uri;
  } finally {
    // Android cancels the work of one that is collected early, and each holds megabytes that the collector cannot see.
    held.forEach((shared) => shared.release());
  }
}
