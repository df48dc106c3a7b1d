import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

type ExclusiveMutation<Input> = Pick<
  UseMutationResult<void, Error, Input>,
  'isPending' | 'isSuccess' | 'error' | 'reset'
> & { run: (input: Input) => void };

/** A mutation whose `run` is ignored while an earlier call is pending, so a double tap counts once. */
export function useExclusiveMutation<Input>(
  mutationFn: (input: Input) => Promise<void>,
): ExclusiveMutation<Input> {
  // `isPending` changes only with the next render, which a second tap can precede.
  const isPendingRef = useRef(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn,
    onSettled: () => {
      isPendingRef.current = false;
    },
  });
  const run = useCallback(
    (input: Input) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      mutate(input);
    },
    [mutate],
  );
  return { run, isPending, isSuccess, error, reset };
}
