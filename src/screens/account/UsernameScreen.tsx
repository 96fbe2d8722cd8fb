import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EntrancePage } from '../../components/layout/EntrancePage';
import { Text } from '../../components/Text';
import { useHousehold, useStudent } from '../../store/hooks';
import { memberChanged } from '../../store/slices/device';

export function UsernameScreen({ batchName }: { batchName: string }) {
  const { store } = useHousehold();
  const { id: uid, displayName, username } = useStudent();
  return (
    <EntrancePage title={`You're in, ${displayName}!`} subtitle={`You joined ${batchName}.`}>
      <Card hue="amber" gap="xs">
        <Text variant="label" tone="secondary" align="center">
          Your username
        </Text>
        <Text variant="display" align="center" selectable testID="username">
          {username}
        </Text>
      </Card>
      <Text tone="secondary" align="center">
        Write it down. You need it, with your password, to sign in again.
      </Text>
      <Button
        label="Got it"
        icon="checkmark"
        onPress={() => store.dispatch(memberChanged({ uid, newTo: null }))}
      />
    </EntrancePage>
  );
}
