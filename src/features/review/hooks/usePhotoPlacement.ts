import { MAX_ORIGINAL_SIDE } from '@/constants/limits';
import { FULL_RECT, mapFromRegion, type Rect, mapToRegion } from '@/domain/entities/geometry';
import type { UnmatchedName } from '@/domain/entities/rosterImport';
import { proposeCrop } from '@/domain/photos/cropSquare';
import { getContextRegion } from '@/domain/review/pageRegions';
import { openCropScreen } from '@/features/crop/cropRequest';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { strings } from '@/strings';

import type { ReviewStore } from '../createReviewStore';
import { useRegionRenderer } from './useRegionRenderer';

const PORTRAIT_SIDE = 1024;

/** Where the square starts on a page about which nothing is known. */
const DEFAULT_FACE_RECT: Rect = { x: 0.43, y: 0.43, w: 0.14, h: 0.14 };

/** `name` is null when the user adds someone whose caption was not read either. */
export type PlacementTarget = { pageIndex: number; name: UnmatchedName | null };

type PhotoPlacement = {
  startPlacement: (target: PlacementTarget) => void;
  isRendering: boolean;
  hasFailed: boolean;
};

/** Adds a person whom the import missed: the user puts the crop square on the page. */
export function usePhotoPlacement(store: ReviewStore, pdfUri: string): PhotoPlacement {
  const renderRegion = useRegionRenderer(pdfUri);

  // The original is the marked square alone, because the page around it shows the name.
  const addEntryMutation = useExclusiveMutation(
    async ({ pageIndex, name, photoRect }: PlacementTarget & { photoRect: Rect }) => {
      const image = await renderRegion(pageIndex, photoRect, PORTRAIT_SIDE);
      store.getState().addEntry(
        {
          pageIndex,
          faceRect: photoRect,
          captionRect: name?.captionRect ?? null,
          spokenName: name?.nameText ?? '',
          printedName: name?.printedName ?? '',
          editedName: null,
          isDoubtful: false,
          included: true,
          matchStatus: 'new',
          photo: {
            originalUri: image.uri,
            originalSize: image.size,
            storedOriginalPath: null,
            crop: FULL_RECT,
            thumbnailUri: null,
          },
        },
        name,
      );
    },
  );

  const openPageMutation = useExclusiveMutation(async ({ pageIndex, name }: PlacementTarget) => {
    addEntryMutation.reset();
    const region = name ? getContextRegion(name.expectedFaceRect, name.captionRect) : FULL_RECT;
    const faceRect = name ? mapToRegion(name.expectedFaceRect, region) : DEFAULT_FACE_RECT;
    const image = await renderRegion(pageIndex, region, MAX_ORIGINAL_SIDE);
    openCropScreen({
      imageUri: image.uri,
      imageSize: image.size,
      crop: proposeCrop([faceRect], image.size),
      placementTitle: name?.nameText ?? strings.review.missing.placeTitle,
      onDone: (crop) =>
        addEntryMutation.run({
          pageIndex,
          name,
          photoRect: mapFromRegion(crop ?? FULL_RECT, region),
        }),
    });
  });

  return {
    startPlacement: openPageMutation.run,
    isRendering: openPageMutation.isPending || addEntryMutation.isPending,
    hasFailed: openPageMutation.error !== null || addEntryMutation.error !== null,
  };
}
