import { router } from 'expo-router';

import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';

import { useFailedImport, useImportRequest } from '../importRequest';

/** Returns a function that opens the PDF picker, then the import screen. */
export function useStartImport(): (targetDeckId: string | null) => void {
  const { mediaPicker } = useServices();
  const { run } = useExclusiveMutation(async (targetDeckId: string | null) => {
    useFailedImport.setState({ failedImport: null });
    try {
      const pdf = await mediaPicker.pickPdf();
      if (!pdf) return;
      useImportRequest.setState({ request: { pdf, targetDeckId } });
      router.navigate('/import');
    } catch {
      const failure = { code: 'unreadable' } as const;
      useFailedImport.setState({ failedImport: { failure, fileName: null, targetDeckId } });
    }
  });
  return run;
}
