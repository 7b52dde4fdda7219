import { useRef, useState } from 'react';

import type { ProgressListener } from '../types/files';

interface FileTask {
  /** From 0 to 1. Null until the task reports progress, and after it ends. */
  progress: number | null;
  /** Does nothing while the task is running. */
  startTask: () => void;
}

/** Runs an export or a restore, one at a time. `task` must not reject. */
export function useFileTask(task: (onProgress: ProgressListener) => Promise<void>): FileTask {
  const [progress, setProgress] = useState<number | null>(null);
  const isRunningRef = useRef(false);

  async function runTask(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await task(setProgress);
    isRunningRef.current = false;
    setProgress(null);
  }

  return { progress, startTask: () => void runTask() };
}
