import { Image, type ImageStyle } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FULL_RECT, type Rect } from '@/domain/entities/geometry';
import { strings } from '@/strings';

import { AppIcon } from './AppIcon';

type PortraitProps = {
  uri: string;
  /** The square to show. Without one, the whole image is fitted inside the frame. */
  crop?: Rect | null;
  /** Sets the frame's width and corners. The frame is always square. */
  className: string;
};

export function Portrait({ uri, crop, className }: PortraitProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      className={`pointer-events-none aspect-square items-center justify-center overflow-hidden bg-outline ${className}`}
    >
      {failedUri === uri ? (
        <View accessible role="img" aria-label={strings.common.photoMissing}>
          <AppIcon icon="personMissing" color="foregroundMuted" size={28} />
        </View>
      ) : (
        <Image
          testID="portrait"
          source={{ uri }}
          alt=""
          recyclingKey={uri}
          // A disk cache would keep a copy after the person is deleted.
          cachePolicy="memory"
          contentFit={crop ? 'fill' : 'contain'}
          style={getImageStyle(crop ?? FULL_RECT)}
          onError={() => setFailedUri(uri)}
        />
      )}
    </View>
  );
}

/** Enlarges and shifts the image until `crop` fills the frame. */
function getImageStyle({ x, y, w, h }: Rect): ImageStyle {
  return {
    position: 'absolute',
    left: `${(-100 * x) / w}%`,
    top: `${(-100 * y) / h}%`,
    width: `${100 / w}%`,
    height: `${100 / h}%`,
  };
}
