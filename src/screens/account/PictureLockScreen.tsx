import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/layout/Page';
import { useToast } from '../../components/overlays/Toast';
import { Text } from '../../components/Text';
import { useDevice, useHousehold, useSession } from '../../store/hooks';
import { memberChanged, selectActiveMember } from '../../store/slices/device';
import type { StudentProps } from '../navigation/routes';
import { PicturePad } from './PicturePad';

export function PictureLockScreen({ navigation }: StudentProps<'PictureLock'>) {
  const { store } = useHousehold();
  const { uid } = useSession();
  const toast = useToast();
  const locked = useDevice((state) => Boolean(selectActiveMember(state)?.lock));
  const [first, setFirst] = useState<string[] | null>(null);
  const [differed, setDiffered] = useState(false);

  function setLock(lock: string[] | null) {
    store.dispatch(memberChanged({ uid, lock }));
    toast(lock ? 'Picture lock is on' : 'Picture lock is off');
    navigation.goBack();
  }

  function onPicked(names: string[]) {
    if (shallowEqual(names, first)) return setLock(names);
    setDiffered(first !== null);
    setFirst(first ? null : names);
  }

  return (
    <Page title="Picture lock" narrow onBack={navigation.goBack}>
      <Card gap="md">
        <Text variant="title" align="center" aria-live="polite">
          {first ? 'Tap the same three again' : 'Pick three pictures'}
        </Text>
        <Text tone="secondary" align="center">
          {differed
            ? 'Those were different. Start again.'
            : 'Remember the order! They open your account on this device.'}
        </Text>
        <PicturePad isUnmasked wrong={differed} onPicked={onPicked} />
      </Card>
      {locked && (
        <Button
          label="Turn the lock off"
          icon="lock-open-outline"
          variant="secondary"
          onPress={() => setLock(null)}
        />
      )}
    </Page>
  );
}
