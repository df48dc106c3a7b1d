import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { CameraPermissionError } from '@/domain/errors';
import type { MediaPicker } from '@/domain/services/MediaPicker';

// At quality 1 the picker copies the file as it is. `ImageEditor.normalizeImage` encodes it once.
const PHOTO_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export const mediaPicker: MediaPicker = {
  async pickPdf() {
    const result = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },

  async pickPhoto() {
    // The system's photo picker needs no permission on either platform.
    return getPhotoUri(await launchImageLibraryAsync(PHOTO_OPTIONS));
  },

  async capturePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      throw new CameraPermissionError();
    }
    return getPhotoUri(await launchCameraAsync(PHOTO_OPTIONS));
  },

  async getInterruptedPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getPhotoUri(result) : null;
  },
};

function getPhotoUri(result: ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}
