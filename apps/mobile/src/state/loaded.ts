import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** A module fetched with `import()`, once it has come. `load` must be the same function at every render. */
export function useLoaded<Module extends object>(load: () => Promise<Module>): Module | undefined {
  const [module, setModule] = useState<Module>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    load().then(setModule, showBoundary);
  }, [load, showBoundary]);
  return module;
}
