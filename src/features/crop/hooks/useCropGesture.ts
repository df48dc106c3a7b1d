import { useEffect } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rect, Size } from '@/domain/entities/geometry';
import {
  convertCropToSquare,
  convertSquareToCrop,
  type Corner,
  findCorner,
  moveSquare,
  resizeSquare,
  scaleSquare,
  type Square,
} from '@/domain/photos/cropSquare';

const CORNER_TOUCH_RADIUS = 32;

type CropGesture = {
  gesture: SimultaneousGesture;
  /** In points of the displayed image, or null while the whole image is shown. */
  square: SharedValue<Square | null>;
};

/**
 * A drag on a corner resizes, a drag elsewhere moves, and a pinch scales. The square lives on the
 * UI thread, and `onChange` receives it when a gesture ends. `margin` is the distance from the
 * gesture view's edge to the image.
 */
export function useCropGesture(
  crop: Rect | null,
  { width, height }: Size,
  margin: number,
  onChange: (crop: Rect) => void,
): CropGesture {
  const bounds = { width, height };
  const committedSquare = convertCropToSquare(crop, bounds);
  const square = useSharedValue(crop && committedSquare);
  const draggedCorner = useSharedValue<Corner | null>(null);

  useEffect(() => {
    square.set(crop && convertCropToSquare(crop, { width, height }));
  }, [crop, width, height, square]);

  const commitSquare = (finalSquare: Square): void =>
    onChange(convertSquareToCrop(finalSquare, bounds));

  const dragGesture = Gesture.Pan()
    .withTestId('crop-drag')
    .maxPointers(1)
    .minDistance(1)
    .onBegin(({ x, y }) => {
      // While the whole image is shown, the handles are on its corners: it is tested as a square.
      const currentSquare = square.get();
      const stretch = currentSquare ? 1 : width / height;
      const frame = currentSquare ?? { x: 0, y: 0, side: width };
      draggedCorner.set(findCorner(frame, x - margin, (y - margin) * stretch, CORNER_TOUCH_RADIUS));
    })
    .onChange(({ changeX, changeY }) => {
      const currentSquare = square.get() ?? committedSquare;
      const corner = draggedCorner.get();
      square.set(
        corner
          ? resizeSquare(currentSquare, corner, changeX, changeY, bounds)
          : moveSquare(currentSquare, changeX, changeY, bounds),
      );
    })
    .onEnd(() => scheduleOnRN(commitSquare, square.get() ?? committedSquare));

  const pinchGesture = Gesture.Pinch()
    .withTestId('crop-pinch')
    .onChange(({ scaleChange }) => {
      square.set(scaleSquare(square.get() ?? committedSquare, scaleChange, bounds));
    })
    .onEnd(() => scheduleOnRN(commitSquare, square.get() ?? committedSquare));

  return { gesture: Gesture.Simultaneous(dragGesture, pinchGesture), square };
}
