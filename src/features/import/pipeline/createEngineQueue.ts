import pLimit from 'p-limit';

import type { ImportServices } from './importTypes';
import { rejectOnAbort } from './rejectOnAbort';

export type EngineCall<Result> = {
  run(): Promise<Result>;
  timeoutMs: number;
  /** Receives a result that arrived after the timeout or the abort. */
  discard?(result: Result): void;
};

export type EngineQueue = <Result>(call: EngineCall<Result>) => Promise<Result>;

/**
 * Runs the calls to one engine in turn, so that waiting for the engine never counts against a
 * call's timeout. A call that fails after the app has moved to the background is repeated.
 */
export function createEngineQueue(
  system: ImportServices['system'],
  signal: AbortSignal,
): EngineQueue {
  const enqueue = pLimit(1);
  let restartTimer: (() => void) | null = null;
  let abandonedCallCount = 0;

  /** A timeout does not cancel native work, which may occupy the engine until it settles. */
  function abandonCall<Result>(result: Promise<Result>, call: EngineCall<Result>): void {
    abandonedCallCount += 1;
    const releaseEngine = (): void => {
      abandonedCallCount -= 1;
      restartTimer?.();
    };
    result.then(call.discard).then(releaseEngine, releaseEngine);
  }

  async function runWithTimeout<Result>(call: EngineCall<Result>): Promise<Result> {
    const result = call.run();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_, reject) => {
      const startTimer = (delayMs: number): void => {
        clearTimeout(timer);
        timer = setTimeout(
          () => reject(new Error(`Engine call timed out: timeoutMs=${call.timeoutMs}`)),
          delayMs,
        );
      };
      // An abandoned call gets one more timeout to settle. This call's own time starts when it does.
      startTimer(abandonedCallCount > 0 ? 2 * call.timeoutMs : call.timeoutMs);
      restartTimer = () => startTimer(call.timeoutMs);
    });

    try {
      return await rejectOnAbort(signal, () => Promise.race([result, timeout]));
    } catch (error) {
      abandonCall(result, call);
      throw error;
    } finally {
      restartTimer = null;
      clearTimeout(timer);
    }
  }

  async function runInForeground<Result>(call: EngineCall<Result>): Promise<Result> {
    await rejectOnAbort(signal, () => system.waitUntilForeground());
    const backgroundCount = system.getBackgroundCount();
    try {
      return await runWithTimeout(call);
    } catch (error) {
      if (system.getBackgroundCount() === backgroundCount) throw error;
      return runInForeground(call);
    }
  }

  return (call) => enqueue(() => runInForeground(call));
}
