import { textReader } from '@/services/textReader';

const mockRead = jest.fn();
jest.mock('expo', () => ({ requireNativeModule: () => ({ read: mockRead }) }));
const mockSave = jest.fn();
const mockDiscard = jest.fn(async () => {});
jest.mock('@/services/captures', () => ({ captures: { discard: (uri) => mockDiscard(uri) } }));
jest.mock('expo-image-manipulator', () => {
  const contextAt = (width) => ({
    resize: (size) => contextAt(size.width),
    renderAsync: async () => ({ width, saveAsync: () => mockSave(width), release() {} }),
    release() {},
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => contextAt(3000) } };
});

const LINES = [{ text: '30分 200円', box: { x: 0.1, y: 0.2, width: 0.5, height: 0.1 } }];

beforeEach(() => {
  mockRead.mockReset();
  mockDiscard.mockClear();
  mockSave.mockImplementation(async (width) => ({ uri: `file:///${width}.jpg` }));
});

test('reads the picture at two sizes, and deletes the smaller copy', async () => {
  const onProgress = jest.fn();
  mockRead.mockResolvedValue(LINES);
  expect(await textReader.read('file:///sign.jpg', { onProgress })).toEqual(LINES);
  expect(mockRead.mock.calls).toEqual([['file:///sign.jpg'], ['file:///1950.jpg']]);
  expect(mockDiscard.mock.calls).toEqual([['file:///1950.jpg']]);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a price on which the sizes differ is doubtful', async () => {
  mockRead.mockResolvedValueOnce(LINES).mockResolvedValueOnce([{ ...LINES[0], text: '30分 800円' }]);
  expect(await textReader.read('file:///sign.jpg')).toEqual([{ ...LINES[0], doubtful: true }]);
});

test('with no room for the smaller copy, every figure is doubtful', async () => {
  mockRead.mockResolvedValue(LINES);
  mockSave.mockRejectedValue(new Error('No space left'));
  expect(await textReader.read('file:///sign.jpg')).toEqual([{ ...LINES[0], doubtful: true }]);
});

test('rejects when the picture cannot be read', async () => {
  mockRead.mockRejectedValue(new Error('The picture cannot be read'));
  await expect(textReader.read('file:///sign.jpg')).rejects.toThrow('cannot be read');
});

test('a cancel rejects without waiting for the recogniser', async () => {
  mockRead.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const reading = textReader.read('file:///sign.jpg', { signal: controller.signal });
  controller.abort();
  await expect(reading).rejects.toThrow('cancelled');
});

test('a reading cancelled beforehand never starts', async () => {
  await expect(textReader.read('file:///sign.jpg', { signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
  expect(mockRead).not.toHaveBeenCalled();
});
