/** A browser has no map key, so this is never mounted; it keeps react-native-maps out of the web bundle. */
export const NativeMap = (): null => null;
