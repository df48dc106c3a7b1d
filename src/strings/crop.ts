export const crop = {
  title: 'Crop photo',
  hint: 'Drag to move. Pull a corner to resize.',
  wholePhotoHint: 'The whole photo is shown. Drag to crop it.',
  imageMissingTitle: 'This photo is missing',
  imageMissing: 'Go back and choose a new one.',
  reset: 'Reset to original',
  areaLabel: 'Crop area',
  actions: {
    increment: 'Make larger',
    decrement: 'Make smaller',
    moveLeft: 'Move left',
    moveRight: 'Move right',
    moveUp: 'Move up',
    moveDown: 'Move down',
  },
  wholePhoto: 'Whole photo',
  formatArea: (widthPercent: number, leftPercent: number, topPercent: number) =>
    `${widthPercent}% wide, ${leftPercent}% from the left, ${topPercent}% from the top`,
};
