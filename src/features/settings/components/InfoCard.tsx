import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import type { IconRole } from '@/theme/icons';
import { useIsLargeText } from '@/theme/useIsLargeText';

type InfoCardProps = { icon: IconRole; title: string; paragraphs: string[] };

export function InfoCard({ icon, title, paragraphs }: InfoCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-2 rounded-card border border-outline bg-cardBackground p-4">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconTile icon={icon} />}
        <AppText role="heading" variant="bodyStrong" className="flex-1">
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="detail" color="foregroundMuted">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}
