import type { ReactElement } from 'react';
import { View } from 'react-native';

type SegmentBarProps = {
  /** Filled from the left. Each `fraction` is a share of the whole width, 0–1. */
  segments: { fraction: number; colorClass: string }[];
};

/** Decorative: the same figures always stand beside it as text. */
export function SegmentBar({ segments }: SegmentBarProps): ReactElement {
  return (
    <View aria-hidden className="h-2 flex-row self-stretch overflow-hidden rounded-full bg-outline">
      {segments.map(({ fraction, colorClass }) => (
        <View key={colorClass} className={colorClass} style={{ width: `${fraction * 100}%` }} />
      ))}
    </View>
  );
}
