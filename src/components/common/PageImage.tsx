import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { denormalizeRect, fitSize, type Rect, type Size } from '@/domain/entities/geometry';
import { CARD_SHADOW } from '@/theme/tokens';

const HIGHLIGHT_MARGIN = 3;

type PageImageProps = {
  uri: string;
  label: string;
  /** Gives the aspect ratio. */
  imageSize: Size;
  maxSize: Size;
  highlightRects: Rect[];
};

/** A rendered page, or part of one, with outlines around `highlightRects`. */
export function PageImage({
  uri,
  label,
  imageSize,
  maxSize,
  highlightRects,
}: PageImageProps): ReactElement {
  const displaySize = fitSize(imageSize, maxSize);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-field"
      style={CARD_SHADOW}
    >
      <View className="overflow-hidden rounded-field border border-outline bg-onScrim">
        <View style={displaySize}>
          <Image
            source={{ uri }}
            alt=""
            cachePolicy="none"
            contentFit="fill"
            style={StyleSheet.absoluteFill}
          />
          {highlightRects.map((rect, index) => {
            const { x, y, w, h } = denormalizeRect(rect, displaySize);
            return (
              <View
                key={index}
                className="absolute rounded-md border-2 border-accent"
                style={{
                  left: x - HIGHLIGHT_MARGIN,
                  top: y - HIGHLIGHT_MARGIN,
                  width: w + 2 * HIGHLIGHT_MARGIN,
                  height: h + 2 * HIGHLIGHT_MARGIN,
                }}
              />
            );
          })}
        </View>
      </View>
    </View>
  );
}
