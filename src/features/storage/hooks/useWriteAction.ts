import { useQueryClient } from '@tanstack/react-query';

import { DeckFullError, LowStorageError } from '@/domain/errors';
import type { Services } from '@/domain/services/Services';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';
import { strings } from '@/strings';

export type WriteAction<Input> = {
  /** Ignored while an earlier call is running, so a double tap counts once. */
  run: (input: Input) => void;
  isRunning: boolean;
  isDone: boolean;
  /** Why the last call failed, in the user's words. */
  errorMessage: string | null;
  reset: () => void;
};

/** Runs a use case that changes stored data, then reloads what the screens show. */
export function useWriteAction<Input, Output>(
  operation: (input: Input, services: Services) => Promise<Output>,
  onSuccess?: (output: Output) => void,
): WriteAction<Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  const mutation = useExclusiveMutation(async (input: Input) => {
    const output = await operation(input, services);
    onSuccess?.(output);
    void queryClient.invalidateQueries();
  });

  return {
    run: mutation.run,
    isRunning: mutation.isPending,
    isDone: mutation.isSuccess,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
    reset: mutation.reset,
  };
}

function getErrorMessage(error: Error): string {
  if (error instanceof LowStorageError) return strings.common.saveErrors.lowStorage;
  if (error instanceof DeckFullError) return strings.common.saveErrors.deckFull;
  return strings.common.saveErrors.unknown;
}
