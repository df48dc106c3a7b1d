import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { PageImage } from '@/components/common/PageImage';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { SegmentBar } from '@/components/common/SegmentBar';
import { Spinner } from '@/components/common/Spinner';
import { TopBar } from '@/components/common/TopBar';
import { fitSize } from '@/domain/entities/geometry';
import type { ImportProgress } from '@/domain/entities/rosterImport';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

const LETTER_PAGE_SIZE = { width: 612, height: 792 };

type ImportProgressViewProps = { fileName: string; progress: ImportProgress | null };

export function ImportProgressView({ fileName, progress }: ImportProgressViewProps): ReactElement {
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();
  const { width, height } = useWindowDimensions();
  const previewSize = { width: width * 0.8, height: height * (isLargeText ? 0.14 : 0.44) };
  const text = strings.importing;
  // The page that is being read counts as half done.
  const fraction = progress ? Math.min((progress.pageIndex + 0.5) / progress.pageCount, 1) : 0;

  return (
    <ScreenFrame>
      <TopBar exit="close" title={text.title} subtitle={fileName} />
      <ScrollView contentContainerClassName="grow items-center justify-center gap-4 px-4 py-2">
        <View className="justify-center" style={{ height: previewSize.height }}>
          {progress?.preview ? (
            <PageImage
              uri={progress.preview.imageUri}
              label={text.previewLabel}
              imageSize={progress.preview.pageSize}
              maxSize={previewSize}
              highlightRects={progress.preview.faceRects}
            />
          ) : (
            <View
              className="rounded-field border border-outline bg-cardBackground"
              style={fitSize(LETTER_PAGE_SIZE, previewSize)}
            >
              <Spinner />
            </View>
          )}
        </View>
        <View accessible aria-live="polite" className="items-center gap-1">
          <AppText variant={isLargeText ? 'heading' : 'display'} className="text-center">
            {text.formatFacesFound(progress?.faceCount ?? 0)}
          </AppText>
          <AppText color="foregroundMuted" className="text-center">
            {progress
              ? text.formatPage(
                  Math.min(progress.pageIndex + 1, progress.pageCount),
                  progress.pageCount,
                )
              : text.opening}
          </AppText>
        </View>
        <SegmentBar segments={[{ fraction, colorClass: 'bg-accent' }]} />
        <View className="flex-row items-center gap-2">
          <AppIcon icon="locked" color="foregroundMuted" size={15} />
          <AppText variant="detail" color="foregroundMuted" className="shrink">
            {text.privacy}
          </AppText>
        </View>
      </ScrollView>
      <ScreenFooter>
        <ActionButton variant="outlined" label={strings.common.cancel} onPress={closeScreen} />
      </ScreenFooter>
    </ScreenFrame>
  );
}
