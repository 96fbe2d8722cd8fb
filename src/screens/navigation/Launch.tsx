import { useEffect, useState } from 'react';

import { asFailure, Failure } from '../../api/failure';
import { acquireInstanceLock } from '../../api/instanceLock';
import type { Services } from '../../api/services';
import { HouseholdContext } from '../../store/hooks';
import { openHousehold, type Household } from '../../store/household';
import { CrashGuard } from './CrashGuard';
import { deferConnections } from './deferConnections';
import { Halt } from './Halt';
import { Root } from './Root';

/** Opens the device's sealed storage behind the splash screen, and then shows the app. */
export function Launch({ services }: { services: Services }) {
  const [{ deferredServices, connectAfterPaint }] = useState(() => deferConnections(services));
  const [opened, setOpened] = useState<Household | Failure>();

  useEffect(() => {
    if (opened) connectAfterPaint();
    else void openHousehold(deferredServices).catch(asFailure).then(setOpened);
  }, [opened, deferredServices, connectAfterPaint]);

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
  return (
    <HouseholdContext value={opened}>
      <CrashGuard onReset={opened.startAfresh}>
        <Root />
      </CrashGuard>
    </HouseholdContext>
  );
}
