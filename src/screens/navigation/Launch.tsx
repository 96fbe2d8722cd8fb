import { useEffect, useState } from 'react';

import { asFailure, Failure } from '../../api/failure';
import type { Services } from '../../api/services';
import { HouseholdContext } from '../../store/hooks';
import { openHousehold, type Household } from '../../store/household';
import { CrashGuard } from './CrashGuard';
import { Halt } from './Halt';
import { Root } from './Root';

/** Opens the device's sealed storage behind the splash screen, and then shows the app. */
export function Launch({ services }: { services: Services }) {
  const [opened, setOpened] = useState<Household | Failure>();

  useEffect(() => {
    if (!opened) void openHousehold(services).catch(asFailure).then(setOpened);
  }, [opened, services]);

  if (!opened) return null;
  if (opened instanceof Failure) {
    const retry = { label: 'Try again', onPress: () => setOpened(undefined) };
    return <Halt title="Sumbeam cannot start" message={opened.message} actions={[retry]} />;
  }
  return (
    <HouseholdContext value={opened}>
      <CrashGuard onReset={opened.startAfresh}>
        <Root />
      </CrashGuard>
    </HouseholdContext>
  );
}
