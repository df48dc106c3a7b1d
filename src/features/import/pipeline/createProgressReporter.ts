import type { ImportProgress } from '@/domain/entities/rosterImport';

import type { ImportSession } from './createImportSession';
import type { ImportOptions } from './importTypes';

export type ProgressReporter = {
  /** Takes over the preview's file, and deletes the file of the preview that it replaces. */
  showPreview(preview: ImportProgress['preview']): Promise<void>;
  finishPage(pageIndex: number, faceCount: number): void;
};

/** Reports the start of the import at once, and then every change until `signal` aborts. */
export function createProgressReporter(
  pageCount: number,
  session: ImportSession,
  { signal, onProgress }: ImportOptions,
): ProgressReporter {
  const finishedPageIndexes = new Set<number>();
  let progress: ImportProgress = { pageCount, pageIndex: 0, faceCount: 0, preview: null };

  function reportChange(change: Partial<ImportProgress>): void {
    progress = { ...progress, ...change };
    if (!signal.aborted) onProgress(progress);
  }

  reportChange({});
  return {
    async showPreview(preview) {
      const replacedPreview = progress.preview;
      reportChange({ preview });
      if (replacedPreview) await session.deleteFile(replacedPreview.imageUri);
    },

    finishPage(finishedPageIndex, faceCount) {
      finishedPageIndexes.add(finishedPageIndex);
      let { pageIndex } = progress;
      while (finishedPageIndexes.has(pageIndex) && pageIndex < pageCount - 1) pageIndex += 1;
      reportChange({ pageIndex, faceCount: progress.faceCount + faceCount });
    },
  };
}
