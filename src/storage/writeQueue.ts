const RETRY_DELAY_MS = 10_000;

type WriteOperation = () => Promise<void>;

export interface WriteQueue {
  /** Schedules `write`. It replaces an earlier write for `path` that has not started or has failed. */
  scheduleWrite: (path: string, write: WriteOperation) => void;
  /** Attempts every outstanding write and resolves to whether all of them succeeded. */
  flushWrites: () => Promise<boolean>;
  /** Attempts the outstanding writes once more and ignores all later ones. */
  close: () => Promise<void>;
}

/** `onSettled` receives, after each pass over the queue, whether a write is still failing. */
export function createWriteQueue(onSettled: (hasFailedWrites: boolean) => void): WriteQueue {
  const pendingWrites = new Map<string, WriteOperation>();
  let lastPass = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function runPendingWrites(): Promise<boolean> {
    clearTimeout(retryTimer);
    let hasFailedWrites = false;
    for (const [path, write] of [...pendingWrites]) {
      try {
        await write();
        if (pendingWrites.get(path) === write) {
          pendingWrites.delete(path);
        }
      } catch {
        hasFailedWrites = true;
      }
    }
    if (hasFailedWrites && !isClosed) {
      retryTimer = setTimeout(() => void flushWrites(), RETRY_DELAY_MS);
    }
    onSettled(hasFailedWrites);
    return !hasFailedWrites;
  }

  function flushWrites(): Promise<boolean> {
    lastPass = lastPass.then(runPendingWrites);
    return lastPass;
  }

  return {
    flushWrites,
    scheduleWrite(path, write) {
      if (!isClosed) {
        pendingWrites.set(path, write);
        void flushWrites();
      }
    },
    async close() {
      isClosed = true;
      await flushWrites();
      pendingWrites.clear();
    },
  };
}
