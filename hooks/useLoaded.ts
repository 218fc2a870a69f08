import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * The latest result of `load`, or undefined until there is one. It loads again when `load` or `version` changes,
 * and not at all while `load` is null. A failure goes to the screen's recovery view.
 */
export function useLoaded<Value>(load: (() => Promise<Value>) | null, version?: unknown): Value | undefined {
  const [value, setValue] = useState<Value>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    let wanted = true;
    load?.().then((loaded) => wanted && setValue(loaded), showBoundary);
    return () => {
      wanted = false;
    };
  }, [load, version, showBoundary]);
  return value;
}
