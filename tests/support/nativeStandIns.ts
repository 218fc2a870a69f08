/** Plain stand-ins for what only a phone can draw or answer. */
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ hide: () => {} }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: async () => {},
  notificationAsync: async () => {},
}));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-network', () => ({ useNetworkState: jest.fn(() => ({ isInternetReachable: true })) }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));
jest.mock('@/services/mapKey', () => ({ hasMapKey: jest.fn(() => false) }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion() {}
    takeSnapshot = async () => 'png';
    render() {
      return createElement('GoogleMap', { testID: 'google-map', ...this.props });
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Circle: 'MapCircle', PROVIDER_GOOGLE: 'google' };
});
jest.mock('@/modules/phone', () => {
  const viewPicture = { take: async () => 'png' };
  return { ...jest.requireActual('@/modules/phone'), viewPictureModule: () => viewPicture };
});
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  class CameraView extends Component {
    componentDidMount() {
      setTimeout(this.props.onCameraReady);
    }
    takePictureAsync = async () => ({ uri: 'file:///capture.jpg' });
    render = () => null;
  }
  return { CameraView, useCameraPermissions: jest.fn(() => [{ granted: true }]) };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
