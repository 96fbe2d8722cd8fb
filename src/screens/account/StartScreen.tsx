import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { EntrancePage } from '../../components/layout/EntrancePage';
import type { EntranceProps } from '../navigation/routes';
import { StorageNotice } from '../shared/StorageNotice';

export function StartScreen({ navigation }: EntranceProps<'Welcome'>) {
  const isFirst = navigation.getState().routes[0]?.name === 'Welcome';
  return (
    <EntrancePage
      title="Welcome"
      subtitle="Timed drills, results at once and a live leaderboard for your class."
      onBack={isFirst ? undefined : navigation.goBack}
    >
      <StorageNotice />
      <Button label="Sign in" icon="log-in-outline" onPress={() => navigation.navigate('SignIn')} />
      <Button
        label="Join with a batch code"
        icon="key-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Join')}
      />
      <Divider />
      <Button
        label="Register as a teacher"
        icon="school-outline"
        variant="quiet"
        onPress={() => navigation.navigate('Register')}
      />
    </EntrancePage>
  );
}
