import { Page } from '../../../components/layout/Page';
import { Loadable } from '../../../components/Loadable';
import { useHousehold } from '../../../store/hooks';
import type { StudentTabProps } from '../../navigation/routes';
import { StorageNotice } from '../../shared/StorageNotice';
import { useAction } from '../../shared/useAction';
import { useOwnBatches } from '../useOwnBatches';
import { HomeHero } from './HomeHero';
import { ReminderNotice, UploadsNotice, usePushToasts } from './HomeNotices';
import { ProgressSummary } from './ProgressSummary';
import { TaskGroups } from './TaskGroups';
import { useHomework } from './useHomework';

export function StudentHomeScreen({ navigation }: StudentTabProps<'Home'>) {
  const { stepOut } = useHousehold();
  const { chosen } = useOwnBatches();
  const homework = useHomework();
  const refresh = useAction(homework.retry);
  usePushToasts();

  return (
    <Page
      header="tall"
      title="Sumbeam"
      subtitle={chosen?.name}
      actions={[{ icon: 'people-outline', label: 'Switch student', onPress: stepOut }]}
      hero={<HomeHero />}
      onRefresh={refresh.run}
      refreshing={refresh.busy}
    >
      <StorageNotice />
      <UploadsNotice onPress={() => navigation.navigate('Uploads')} />
      <ReminderNotice homework={homework.data ?? []} />
      <Loadable source={homework}>
        {(items) => <TaskGroups homework={items} summary={<ProgressSummary />} />}
      </Loadable>
    </Page>
  );
}
