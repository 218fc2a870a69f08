import { textReader } from '@/services/textReader';

const mockRead = jest.fn();
jest.mock('expo', () => ({ requireNativeModule: () => ({ read: mockRead }) }));

const LINES = [{ text: '30分 200円', box: { x: 0.1, y: 0.2, width: 0.5, height: 0.1 } }];

beforeEach(() => mockRead.mockReset());

test("gives the recogniser's lines", async () => {
  const onProgress = jest.fn();
  mockRead.mockResolvedValue(LINES);
  expect(await textReader.read('file:///sign.jpg', { onProgress })).toEqual(LINES);
  expect(mockRead).toHaveBeenCalledWith('file:///sign.jpg');
  expect(onProgress.mock.calls).toEqual([[1]]);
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
