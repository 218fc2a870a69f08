import type GoogleMap from 'react-native-maps';

/** What a mounted map shows, as a PNG in base64. */
export const pictureOfMap = (map: GoogleMap): Promise<string> => map.takeSnapshot({ format: 'png', result: 'base64' });
