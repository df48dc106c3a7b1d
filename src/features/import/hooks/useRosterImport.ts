import { useEffect, useState } from 'react';

import type { ImportProgress, RosterImport } from '@/domain/entities/rosterImport';
import { PdfImportError, type ImportFailure } from '@/domain/errors';
import { useServices } from '@/hooks/useServices';

import { importRoster } from '../pipeline/importRoster';

type ImportState =
  | { status: 'running'; progress: ImportProgress | null }
  | { status: 'done'; roster: RosterImport }
  | { status: 'failed'; failure: ImportFailure };

/** Imports the PDF while the component is mounted. Unmounting cancels the import. */
export function useRosterImport(pdfUri: string): ImportState {
  const services = useServices();
  const [state, setState] = useState<ImportState>({ status: 'running', progress: null });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportState = (nextState: ImportState): void => {
      if (!signal.aborted) setState(nextState);
    };
    importRoster(pdfUri, services, {
      signal,
      onProgress: (progress) => reportState({ status: 'running', progress }),
    }).then(
      (roster) => reportState({ status: 'done', roster }),
      (error: unknown) =>
        reportState({
          status: 'failed',
          failure: error instanceof PdfImportError ? error.failure : { code: 'unreadable' },
        }),
    );
    return () => controller.abort();
  }, [pdfUri, services]);

  return state;
}
