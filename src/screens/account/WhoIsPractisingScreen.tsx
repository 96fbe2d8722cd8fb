import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { EntrancePage } from '../../components/layout/EntrancePage';
import { Row } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme/themedStyles';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../config/tokens';
import { useDevice, useHousehold } from '../../store/hooks';
import type { EntranceProps } from '../navigation/routes';
import { StorageNotice } from '../shared/StorageNotice';
import { useAction } from '../shared/useAction';

export function WhoIsPractisingScreen({ navigation }: EntranceProps<'WhoIsPractising'>) {
  const styles = useStyles();
  const students = useDevice((state) => state.members).filter(({ role }) => role === 'student');
  const entering = useAction(useHousehold().enter);

  return (
    <EntrancePage title="Who's practising?">
      <StorageNotice />
      <Notice kind="error" message={entering.failure?.message} />
      <Row wrap justify="center" align="stretch">
        {students.map(({ uid, displayName, login, lock }) => (
          <Touchable
            key={uid}
            aria-label={lock ? `${displayName}, locked` : displayName}
            style={styles.student}
            onPress={() => (lock ? navigation.navigate('Unlock', { uid }) : entering.run(uid))}
          >
            <Avatar name={displayName} size={64} />
            <Text variant="strong" align="center" numberOfLines={2}>
              {displayName}
            </Text>
            <Row gap="xs">
              {lock && <Icon name="lock-closed" size={12} tone="secondary" />}
              <Text variant="caption" tone="secondary">
                {login}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Row>
      <Button
        label="Add someone"
        icon="person-add-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Welcome')}
      />
    </EntrancePage>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  student: {
    width: '48%',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
}));
