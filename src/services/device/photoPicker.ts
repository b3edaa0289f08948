import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { Photo, PhotoPicker, PhotoResult, PhotoSource } from '../photoPicker';
import { hasErrorCode } from './errorCode';

const JPEG_QUALITY = 0.75;

export const photoPicker: PhotoPicker = {
  pickPhoto: (source, maxEdgePx) => launchPicker(source, maxEdgePx).catch(describeFailure),
};

function describeFailure(error: unknown): PhotoResult {
  // Up to Android 9, launching the camera also asks for storage access, and rejects on a refusal.
  return { status: hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS') ? 'denied' : 'failed' };
}

async function launchPicker(source: PhotoSource, maxEdgePx: number): Promise<PhotoResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', photo: await resizePhoto(asset, maxEdgePx) };
}

async function resizePhoto(asset: ImagePickerAsset, maxEdgePx: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxEdgePx) {
    context.resize(asset.width >= asset.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  try {
    const image = await context.renderAsync();
    const { uri, base64, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
      .finally(() => image.release());
    if (!base64) throw new Error('saveAsync returned no base64 data.');
    return { uri, base64, width, height };
  } finally {
    // The garbage collector does not see the native bitmap's size.
    context.release();
  }
}
