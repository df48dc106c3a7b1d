import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/domain/entities/geometry';
import { CORNERS, type Square } from '@/domain/photos/cropSquare';

type CropOverlayProps = { square: SharedValue<Square | null>; displaySize: Size };

/** Dims the image outside the square, and draws the square's grid and corner handles. */
export function CropOverlay({
  square,
  displaySize: { width, height },
}: CropOverlayProps): ReactElement {
  const frameStyle = useAnimatedStyle(() => {
    const current = square.get();
    if (!current) return { left: 0, top: 0, width, height };
    return { left: current.x, top: current.y, width: current.side, height: current.side };
  });
  const scrimWidth = Math.max(width, height);

  return (
    <>
      <View className="absolute inset-0 overflow-hidden">
        <Animated.View style={[styles.frame, frameStyle]}>
          {/* A border around the square that is wide enough to reach every edge of the image. */}
          <View
            className="absolute border-scrim/60"
            style={{
              left: -scrimWidth,
              top: -scrimWidth,
              right: -scrimWidth,
              bottom: -scrimWidth,
              borderWidth: scrimWidth,
            }}
          />
        </Animated.View>
      </View>
      <Animated.View style={[styles.frame, frameStyle]}>
        <View className="absolute inset-0 border border-onScrim" />
        <View className="absolute bottom-0 left-1/3 top-0 w-1/3 border-x border-onScrim/40" />
        <View className="absolute left-0 right-0 top-1/3 h-1/3 border-y border-onScrim/40" />
        {CORNERS.map(({ x, y }) => (
          <View
            key={`${x},${y}`}
            className={`absolute h-5 w-5 rounded-full border border-scrim/30 bg-onScrim ${x ? '-right-2.5' : '-left-2.5'} ${y ? '-bottom-2.5' : '-top-2.5'}`}
          />
        ))}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
