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
  // The scrim is the border of a view that covers the image.
  const scrimStyle = useAnimatedStyle(() => {
    const current = square.get();
    return {
      borderLeftWidth: current ? current.x : 0,
      borderTopWidth: current ? current.y : 0,
      borderRightWidth: current ? Math.max(width - current.x - current.side, 0) : 0,
      borderBottomWidth: current ? Math.max(height - current.y - current.side, 0) : 0,
    };
  });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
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
  scrim: { borderColor: 'rgba(0, 0, 0, 0.6)' },
});
