import { useEffect, useState } from 'react';

import { asFailure, Failure } from '../../api/failure';
import { acquireInstanceLock } from '../../api/instanceLock';
import type { Services } from '../../api/services';
import { createLazyModuleHook } from '../../components/lazyModule';
import { HouseholdContext } from '../../store/hooks';
import { openHousehold, type Household } from '../../store/household';
import { CrashGuard } from './CrashGuard';
import { deferConnections } from './deferConnections';
import { Halt } from './Halt';

const useRootModule = createLazyModuleHook(() => import('./Root'));

/** Opens the device's storage and loads the screens in parallel, behind the splash screen. */
export function Launch({ services }: { services: Services }) {
  const [{ deferredServices, connectAfterPaint }] = useState(() => deferConnections(services));
  const [opened, setOpened] = useState<Household | Failure>();
  const { loadedModule, hasFailed, retry: retryImport } = useRootModule();

  useEffect(() => {
    if (!opened) void openHousehold(deferredServices).catch(asFailure).then(setOpened);
  }, [opened, deferredServices]);

  useEffect(() => {
    if (opened && loadedModule) connectAfterPaint();
  }, [opened, loadedModule, connectAfterPaint]);

  useEffect(() => {
    if (!opened || opened instanceof Failure) return;
    return acquireInstanceLock(() => {
      setOpened(new Failure('other-tab'));
      void opened.close();
    });
  }, [opened]);

  if (!opened) return null;
  if (opened instanceof Failure) {
    const [title, label] =
      opened.reason === 'other-tab'
        ? ['Open in another tab', 'Use it here']
        : ['Sumbeam cannot start', 'Try again'];
    const retry = { label, onPress: () => setOpened(undefined) };
    return <Halt title={title} message={opened.message} actions={[retry]} />;
  }
  if (hasFailed) {
    return (
      <Halt
        title="Sumbeam cannot start"
        message="Part of the app did not download. Connect to the internet to get it."
        actions={[{ label: 'Try again', onPress: retryImport }]}
      />
    );
  }
  if (!loadedModule) return null;
  return (
    <HouseholdContext value={opened}>
      <CrashGuard onReset={opened.startAfresh}>
        <loadedModule.Root />
      </CrashGuard>
    </HouseholdContext>
  );
}
