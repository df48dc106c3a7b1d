import type { ViewProps } from 'react-native';

import type { Rect, Size } from '@/domain/entities/geometry';
import {
  convertCropToSquare,
  convertSquareToCrop,
  moveSquare,
  scaleSquare,
  type Square,
} from '@/domain/photos/cropSquare';
import { strings } from '@/strings';

/** One action moves or resizes by this share of the square's side. */
const STEP_RATIO = 0.1;

type ActionName = keyof typeof strings.crop.actions;

const TRANSFORMS: Record<ActionName, (square: Square, bounds: Size) => Square> = {
  increment: (square, bounds) => scaleSquare(square, 1 + STEP_RATIO, bounds),
  decrement: (square, bounds) => scaleSquare(square, 1 - STEP_RATIO, bounds),
  moveLeft: (square, bounds) => moveSquare(square, -square.side * STEP_RATIO, 0, bounds),
  moveRight: (square, bounds) => moveSquare(square, square.side * STEP_RATIO, 0, bounds),
  moveUp: (square, bounds) => moveSquare(square, 0, -square.side * STEP_RATIO, bounds),
  moveDown: (square, bounds) => moveSquare(square, 0, square.side * STEP_RATIO, bounds),
};

/** Lets a screen reader move and resize the square, and read where it is. */
export function getCropAccessibilityProps(
  crop: Rect | null,
  imageSize: Size,
  onChange: (crop: Rect) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': strings.crop.areaLabel,
    'aria-valuetext': crop
      ? strings.crop.formatArea(
          convertToPercent(crop.w),
          convertToPercent(crop.x),
          convertToPercent(crop.y),
        )
      : strings.crop.wholePhoto,
    accessibilityActions: Object.entries(strings.crop.actions).map(([name, label]) => ({
      name,
      label,
    })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const transform = TRANSFORMS[nativeEvent.actionName as ActionName];
      const square = transform(convertCropToSquare(crop, imageSize), imageSize);
      onChange(convertSquareToCrop(square, imageSize));
    },
  };
}

function convertToPercent(fraction: number): number {
  return Math.round(fraction * 100);
}
