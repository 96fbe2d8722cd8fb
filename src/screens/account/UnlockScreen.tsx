import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Button } from '../../components/Button';
import { EntrancePage } from '../../components/layout/EntrancePage';
import { Notice } from '../../components/Notice';
import { useDevice, useHousehold } from '../../store/hooks';
import type { EntranceProps } from '../navigation/routes';
import { useAction } from '../shared/useAction';
import { PicturePad } from './PicturePad';

export function UnlockScreen({ navigation, route }: EntranceProps<'Unlock'>) {
  const { uid } = route.params;
  const member = useDevice(({ members }) => members.find((one) => one.uid === uid));
  const entering = useAction(useHousehold().enter);
  const [wrong, setWrong] = useState(false);

  function check(names: string[]) {
    const opens = shallowEqual(names, member?.lock);
    setWrong(!opens);
    if (opens) void entering.run(uid);
  }

  return (
    <EntrancePage
      title={member?.displayName ?? 'Signed out'}
      subtitle={wrong ? 'Not those. Try again!' : 'Tap your three pictures.'}
      onBack={navigation.goBack}
    >
      <Notice kind="error" message={entering.failure?.message} />
      <PicturePad wrong={wrong} onPicked={check} />
      <Button
        label="Use my password"
        variant="quiet"
        onPress={() => navigation.navigate('SignIn', { login: member?.login })}
      />
    </EntrancePage>
  );
}
