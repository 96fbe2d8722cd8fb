import { useNavigation } from '@react-navigation/native';

import { GroupRow, RowGroup } from '../../components/RowGroup';
import { useDevice, useHousehold } from '../../store/hooks';
import { selectActiveMember } from '../../store/slices/device';
import type { StudentProps } from '../navigation/routes';

export function SharedDeviceSettings() {
  const { navigate } = useNavigation<StudentProps<'Tabs'>['navigation']>();
  const { stepOut } = useHousehold();
  const locked = useDevice((state) => Boolean(selectActiveMember(state)?.lock));
  return (
    <RowGroup title="Sharing this device">
      <GroupRow
        icon="people"
        hue="indigo"
        title="Switch or add a student"
        hint="You stay signed in"
        onPress={stepOut}
      />
      <GroupRow
        icon="lock-closed"
        hue="pink"
        title="Picture lock"
        value={locked ? 'On' : 'Off'}
        onPress={() => navigate('PictureLock')}
      />
    </RowGroup>
  );
}
