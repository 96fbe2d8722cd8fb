import { useEffect, useState } from 'react';

import { asFailure, Failure } from '../../api/failure';
import { acquireInstanceLock } from '../../api/instanceLock';
import type { Services } from '../../api/services';
import { createLazyModuleHook } from '../../components/lazyModule';
import { openHousehold, type Household } from '../../store/household';
import { deferConnections } from './deferConnections';

const useRootModule = createLazyModuleHook(() => import('./Root'));

/** Opens the device's storage and loads the screens in parallel. */
export function useLaunch(services: Services) {
  const [{ deferredServices, connectAfterPaint }] = useState(() => deferConnections(services));
  const [openResult, setOpenResult] = useState<Household | Failure>();

  useEffect(() => {
    if (!openResult) void openHousehold(deferredServices).catch(asFailure).then(setOpenResult);
  }, [openResult, deferredServices]);

  // On a phone, `import()` evaluates synchronously, so the effect above must start its I/O first.
  const rootModule = useRootModule();

  useEffect(() => {
    if (openResult && rootModule.loadedModule) connectAfterPaint();
  }, [openResult, rootModule.loadedModule, connectAfterPaint]);

  useEffect(() => {
    if (!openResult || openResult instanceof Failure) return;
    return acquireInstanceLock(() => {
      setOpenResult(new Failure('other-tab'));
      void openResult.close();
    });
  }, [openResult]);

  return { openResult, reopenStorage: () => setOpenResult(undefined), rootModule };
}
