import { fireEvent, screen } from 'expo-router/testing-library';

import { fireGesture, waitUntilIdle } from './interactions';

export function getCropArea() {
  return screen.getByRole('adjustable', { name: 'Crop area' });
}

/** Drags from a point of the crop area, in points. */
export async function dragCrop(start: { x: number; y: number }, deltaX: number, deltaY: number) {
  fireGesture('crop-drag', [
    { ...start, translationX: 0, translationY: 0 },
    { translationX: deltaX, translationY: deltaY },
  ]);
  await waitUntilIdle();
}

export async function pinchCrop(scale: number) {
  fireGesture('crop-pinch', [{ scale: 1 }, { scale }]);
  await waitUntilIdle();
}

/** Runs the screen reader action with this label. */
export async function runCropAction(label: string) {
  const area = getCropArea();
  const action = area.props.accessibilityActions.find((candidate) => candidate.label === label);
  fireEvent(area, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await waitUntilIdle();
}
