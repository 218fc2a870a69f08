import { Platform } from 'react-native';

import { viewPictureModule } from '@/modules/phone';
import { pictureOfMap } from '@/services/glances/mapPicture';

const MAP_TAG = 42;
const map = { _nativeTag: MAP_TAG, takeSnapshot: async () => "the library's picture" };

test("iOS draws the map's own view, and fails where that draws nothing", async () => {
  const take = jest.spyOn(viewPictureModule(), 'take').mockResolvedValueOnce('drawn').mockResolvedValueOnce(null);
  expect(await pictureOfMap(map)).toBe('drawn');
  expect(take).toHaveBeenCalledWith(MAP_TAG);
  await expect(pictureOfMap(map)).rejects.toThrow('not on screen');
});

test("Android asks Google's map for its snapshot", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await pictureOfMap(map)).toBe("the library's picture");
});
