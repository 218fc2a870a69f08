import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { Viewfinder } from '@/components/scan/Viewfinder';
import { ZoomablePicture } from '@/components/ui/ZoomablePicture';

jest.mock('@/hooks/useVisible', () => ({ useInForeground: () => true }));

afterEach(() => jest.restoreAllMocks());

function openOn(system) {
  jest.replaceProperty(Platform, 'OS', system);
  const shutter = createRef();
  render(<Viewfinder ref={shutter} torch={false} onState={() => {}} />);
  return { shutter, camera: screen.UNSAFE_getByType(CameraView) };
}

test('Android is asked for a picture that it can draw, in 100 MB at four bytes a pixel', async () => {
  const { shutter, camera } = openOn('android');
  const [width, height] = camera.props.pictureSize.split('x').map(Number);
  expect(width * height * 4).toBeLessThan(100e6);
  expect(width * height).toBeGreaterThan(8e6);
  expect(await act(() => shutter.current.capture())).toBe('file:///capture.jpg');
});

test('iOS, which refuses any size but its presets, is given none', () => {
  expect(openOn('ios').camera.props.pictureSize).toBeUndefined();
});

test("a picture on Android keeps expo-image's guard against one too large to draw", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<ZoomablePicture uri="file:///capture.jpg" label="写真" />);
  expect(screen.UNSAFE_getByType('Image').props).toMatchObject({ allowDownscaling: true, contentFit: 'fill' });
});
