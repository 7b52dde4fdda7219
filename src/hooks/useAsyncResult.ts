import { useEffect, useState } from 'react';

interface AsyncResult<Result> {
  /** Null while `load` is pending. */
  result: Result | null;
  reload: () => void;
}

/** Runs `load` on mount and whenever its identity changes. `load` must not reject. */
export function useAsyncResult<Result>(load: () => Promise<Result>): AsyncResult<Result> {
  const [result, setResult] = useState<Result | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void load().then((loadedResult) => {
      if (isCurrent) setResult(loadedResult);
    });
    return () => {
      isCurrent = false;
      setResult(null);
    };
  }, [load, reloadCount]);

  return { result, reload: () => setReloadCount((count) => count + 1) };
}
