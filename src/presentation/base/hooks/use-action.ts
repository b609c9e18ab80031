import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Action<Input, Result = unknown> {
  /** Does nothing while a previous run is pending, so a double tap runs once. */
  run: (input: Input) => void;
  /** Returns to the initial state. The outcome of a pending run is then ignored. */
  reset: () => void;
  isPending: boolean;
  lastInput: Input | undefined;
  result: Result | undefined;
  error: Error | null;
}

/** Tracks an asynchronous operation that the user starts. It is never retried automatically. */
export function useAction<Input = void, Result = unknown>(
  performAction: (input: Input) => Promise<Result>,
  onError?: (error: Error) => void,
): Action<Input, Result> {
  const mutation = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onError: (error) => onError?.(error),
  });
  // `isPending` changes only with the next render, which can come after a second tap.
  const isRunningRef = useRef(false);

  function releaseLock(): void {
    isRunningRef.current = false;
  }

  function run(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(input, { onSettled: releaseLock });
  }

  function reset(): void {
    releaseLock();
    mutation.reset();
  }

  const { isPending, variables: lastInput, data: result, error } = mutation;
  return { run, reset, isPending, lastInput, result, error };
}
