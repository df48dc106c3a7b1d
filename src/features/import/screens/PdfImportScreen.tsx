import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { RosterReview } from '@/features/review/components/RosterReview';
import { DeckLoader } from '@/features/storage/components/DeckLoader';
import { useClearCacheOnUnmount } from '@/features/storage/hooks/useClearCacheOnUnmount';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { ImportProgressView } from '../components/ImportProgressView';
import { useRosterImport } from '../hooks/useRosterImport';
import { type ImportRequest, useFailedImport, useImportRequest } from '../importRequest';

/** One route holds the progress and Review, because both need the PDF's temporary files. */
export function PdfImportScreen(): ReactElement {
  const [request] = useState(() => useImportRequest.getState().request);
  useEffect(() => useImportRequest.setState({ request: null }), []);
  return request ? <ImportFlow request={request} /> : <Redirect href="/" />;
}

function ImportFlow({ request: { pdf, targetDeckId } }: { request: ImportRequest }): ReactElement {
  const state = useRosterImport(pdf.uri);
  useClearCacheOnUnmount();
  const closeScreen = useCloseScreen();

  useEffect(() => {
    if (state.status !== 'failed') return;
    const failedImport = { failure: state.failure, fileName: pdf.name, targetDeckId };
    useFailedImport.setState({ failedImport });
    closeScreen();
  }, [state, pdf.name, targetDeckId, closeScreen]);

  if (state.status !== 'done') {
    const progress = state.status === 'running' ? state.progress : null;
    return <ImportProgressView fileName={pdf.name} progress={progress} />;
  }
  if (targetDeckId === null) return <RosterReview pdf={pdf} roster={state.roster} target={null} />;
  return (
    <DeckLoader deckId={targetDeckId}>
      {(record) => <RosterReview pdf={pdf} roster={state.roster} target={record} />}
    </DeckLoader>
  );
}
