import { router } from 'expo-router';
import { create } from 'zustand';

import type { Rect, Size } from '@/domain/entities/geometry';

export type CropScreenRequest = {
  imageUri: string;
  imageSize: Size;
  crop: Rect | null;
  /** Receives null after Reset to original. Not called if the user leaves without Done. */
  onDone: (crop: Rect | null) => void;
  /** Set when the user marks a photo on a page: it is the screen's title, and there is no Reset. */
  placementTitle?: string;
};

/** The request is not a route parameter, so that no link can make the app open a file. */
export const useCropRequest = create<{ request: CropScreenRequest | null }>(() => ({
  request: null,
}));

export function openCropScreen(request: CropScreenRequest): void {
  useCropRequest.setState({ request });
  router.navigate('/crop');
}
