import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { CameraPermissionError } from '@/domain/errors';
import { mediaPicker } from '@/infrastructure/device/mediaPicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const PHOTO_URI = 'file:///cache/ImagePicker/photo.heic';
const CANCELED_RESULT = { canceled: true, assets: null } as const;
const PHOTO_RESULT: ImagePickerResult = {
  canceled: false,
  assets: [{ uri: PHOTO_URI, width: 4000, height: 3000 }],
};

function setCameraPermission(status: PermissionStatus) {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: false,
    expires: 'never',
  });
}

beforeEach(() => jest.resetAllMocks());

describe('pickPdf', () => {
  it("returns the cache copy with the user's file name", async () => {
    const pdf = { uri: 'file:///cache/DocumentPicker/0a1b.pdf', name: 'Class "7/B".pdf' };
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...pdf, lastModified: 0 }] });

    expect(await mediaPicker.pickPdf()).toEqual(pdf);
  });

  it('asks for a cache copy of a PDF', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELED_RESULT);

    await mediaPicker.pickPdf();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: 'application/pdf',
      copyToCacheDirectory: true,
    });
  });

  it('returns null if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELED_RESULT);

    expect(await mediaPicker.pickPdf()).toBeNull();
  });
});

describe('pickPhoto', () => {
  it('returns the picked photo', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(PHOTO_RESULT);

    expect(await mediaPicker.pickPhoto()).toBe(PHOTO_URI);
  });

  it('returns null if the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELED_RESULT);

    expect(await mediaPicker.pickPhoto()).toBeNull();
  });
});

describe('capturePhoto', () => {
  it('returns the captured photo', async () => {
    setCameraPermission(PermissionStatus.GRANTED);
    jest.mocked(launchCameraAsync).mockResolvedValue(PHOTO_RESULT);

    expect(await mediaPicker.capturePhoto()).toBe(PHOTO_URI);
  });

  it('returns null if the user cancels', async () => {
    setCameraPermission(PermissionStatus.GRANTED);
    jest.mocked(launchCameraAsync).mockResolvedValue(CANCELED_RESULT);

    expect(await mediaPicker.capturePhoto()).toBeNull();
  });

  it('rejects without opening the camera if the permission is denied', async () => {
    setCameraPermission(PermissionStatus.DENIED);

    await expect(mediaPicker.capturePhoto()).rejects.toThrow(CameraPermissionError);

    expect(launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe('getInterruptedPhoto', () => {
  it.each([
    ['the photo of a pending result', PHOTO_RESULT, PHOTO_URI],
    ['null without a pending result', null, null],
    ['null for a pending error', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, null],
  ])('returns %s', async (_, pendingResult, expectedUri) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(pendingResult);

    expect(await mediaPicker.getInterruptedPhoto()).toBe(expectedUri);
  });
});
