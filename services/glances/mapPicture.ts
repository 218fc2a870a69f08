import { findNodeHandle, Platform } from 'react-native';
import type GoogleMap from 'react-native-maps';

import { viewPictureModule } from '@/modules/phone';

/** What a mounted map shows, as a PNG in base64. Rejects if it cannot be drawn. */
export async function pictureOfMap(map: GoogleMap): Promise<string> {
  if (Platform.OS !== 'ios') return map.takeSnapshot({ format: 'png', result: 'base64' });
  // On iOS `takeSnapshot` renders the view's layer, which leaves out what Google's map draws on the GPU.
  const png = await viewPictureModule().take(findNodeHandle(map) ?? -1);
  if (png === null) throw new Error('The map is not on screen');
  return png;
}
