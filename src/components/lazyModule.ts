import { useCallback, useEffect, useState } from 'react';

/**
 * Creates a hook that loads a module on first use. `React.lazy` caches a rejected import for good,
 * whereas this hook imports again on the next mount and on `retry`.
 */
export function createLazyModuleHook<Module extends object>(importModule: () => Promise<Module>) {
  let cachedModule: Module | undefined;

  return function useLazyModule() {
    const [loadedModule, setLoadedModule] = useState(cachedModule);
    const [hasFailed, setHasFailed] = useState(false);
    const retry = useCallback(() => setHasFailed(false), []);

    useEffect(() => {
      if (loadedModule || hasFailed) return;
      importModule().then(
        (importedModule) => {
          cachedModule = importedModule;
          setLoadedModule(importedModule);
        },
        () => setHasFailed(true),
      );
    }, [loadedModule, hasFailed]);

    return { loadedModule, hasFailed, retry };
  };
}
