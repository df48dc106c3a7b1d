import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ErrorText } from '@/components/common/ErrorText';
import { PageImage } from '@/components/common/PageImage';
import { Sheet } from '@/components/common/Sheet';
import { Spinner } from '@/components/common/Spinner';
import { mapToRegion } from '@/domain/entities/geometry';
import { getContextRegion } from '@/domain/review/pageRegions';
import { getEntryName, type ReviewEntry } from '@/domain/review/reviewEntry';
import { strings } from '@/strings';

import type { ReviewStore } from '../createReviewStore';
import { useRegionRenderer } from '../hooks/useRegionRenderer';

const EXCERPT_SIDE = 1200;
const SHEET_PADDING = 44;

const text = strings.review;

type PageExcerptSheetProps = {
  store: ReviewStore;
  index: number;
  pdfUri: string;
  onClose: () => void;
};

/** Show on page: the photo and its caption among their neighbors, as the PDF prints them. */
export function PageExcerptSheet({
  store,
  index,
  pdfUri,
  onClose,
}: PageExcerptSheetProps): ReactElement | null {
  const { entries, showsPrintedNames, changeEntry, requestFocus } = useStore(store);
  const entry = entries[index];
  if (!entry) return null;

  return (
    <Sheet
      title={getEntryName(entry, showsPrintedNames).trim() || text.noName}
      message={text.formatPageNumber(entry.pageIndex)}
      onClose={onClose}
    >
      <PageExcerpt entry={entry} pdfUri={pdfUri} />
      <ButtonRow>
        <ActionButton
          variant="outlined"
          label={text.editName}
          onPress={() => {
            onClose();
            requestFocus(index);
          }}
        />
        <ActionButton
          label={entry.isDoubtful ? text.confirmName : strings.common.done}
          onPress={() => {
            onClose();
            changeEntry(index, (current) => ({ ...current, isDoubtful: false }));
          }}
        />
      </ButtonRow>
    </Sheet>
  );
}

function PageExcerpt({ entry, pdfUri }: { entry: ReviewEntry; pdfUri: string }): ReactElement {
  const renderRegion = useRegionRenderer(pdfUri);
  const { width, height } = useWindowDimensions();
  const { pageIndex, faceRect, captionRect } = entry;
  const region = getContextRegion(faceRect, captionRect);
  const { data: image, isError } = useQuery({
    queryKey: ['pageExcerpt', pdfUri, pageIndex, region],
    queryFn: () => renderRegion(pageIndex, region, EXCERPT_SIDE),
    gcTime: 0,
  });
  const maxSize = { width: width - SHEET_PADDING, height: height * 0.42 };

  if (isError) return <ErrorText message={text.pageFailed} />;
  return (
    <View className="mb-2 justify-center" style={{ height: maxSize.height }}>
      {image ? (
        <PageImage
          uri={image.uri}
          label={text.pageExcerptLabel}
          imageSize={image.size}
          maxSize={maxSize}
          highlightRects={[faceRect, captionRect ?? faceRect].map((rect) =>
            mapToRegion(rect, region),
          )}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
