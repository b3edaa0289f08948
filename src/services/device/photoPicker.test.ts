import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_PHOTO = { uri: 'file:///resized.jpg', base64: 'AAAA', width: 1280, height: 960 };
let context;

function setLibraryPhoto(width, height) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', width, height }] });
}

beforeEach(() => {
  jest.resetAllMocks();
  const image = { saveAsync: async () => SAVED_PHOTO, release: jest.fn() };
  context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
});

test('returns the re-encoded photo', async () => {
  setLibraryPhoto(4000, 3000);

  expect(await photoPicker.pickPhoto('library', 1280)).toEqual({
    status: 'picked',
    photo: SAVED_PHOTO,
  });
});

test.each([
  [4000, 3000, [[{ width: 1280 }]]],
  [3000, 4000, [[{ height: 1280 }]]],
  [800, 600, []],
])('limits the longer edge of %d x %d without enlarging', async (width, height, expectedCalls) => {
  setLibraryPhoto(width, height);

  await photoPicker.pickPhoto('library', 1280);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('returns denied without opening the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera', 1280)).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('returns denied when an old Android refuses storage access to the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  expect(await photoPicker.pickPhoto('camera', 1280)).toEqual({ status: 'denied' });
});

test('returns cancelled when the camera closes without a photo', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('camera', 1280)).toEqual({ status: 'cancelled' });
});

test('returns failed for a file that cannot be decoded', async () => {
  setLibraryPhoto(0, 0);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image.'));

  expect(await photoPicker.pickPhoto('library', 1280)).toEqual({ status: 'failed' });
});
