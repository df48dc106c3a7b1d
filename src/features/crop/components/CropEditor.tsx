import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { fitSize, type Rect, type Size } from '@/domain/entities/geometry';

import { getCropAccessibilityProps } from '../cropAccessibility';
import { CropOverlay } from './CropOverlay';
import { useCropGesture } from '../hooks/useCropGesture';

/** Keeps the corner handles on the screen, and clear of the system's edge gestures. */
const STAGE_MARGIN = 24;

type CropEditorProps = {
  imageUri: string;
  imageSize: Size;
  crop: Rect | null;
  onChange: (crop: Rect) => void;
  onImageError: () => void;
};

export function CropEditor({
  imageUri,
  imageSize,
  crop,
  onChange,
  onImageError,
}: CropEditorProps): ReactElement {
  const { width } = useWindowDimensions();
  const [stageSize, setStageSize] = useState<Size>({ width, height: width });
  const displaySize = fitSize(imageSize, {
    width: Math.max(stageSize.width - 2 * STAGE_MARGIN, 1),
    height: Math.max(stageSize.height - 2 * STAGE_MARGIN, 1),
  });
  const { gesture, square } = useCropGesture(crop, displaySize, STAGE_MARGIN, onChange);

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={{ padding: STAGE_MARGIN }}
          {...getCropAccessibilityProps(crop, imageSize, onChange)}
        >
          <View className="pointer-events-none" style={displaySize}>
            <Image
              source={{ uri: imageUri }}
              alt=""
              cachePolicy="memory"
              contentFit="fill"
              style={StyleSheet.absoluteFill}
              onError={onImageError}
            />
            <CropOverlay square={square} displaySize={displaySize} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
