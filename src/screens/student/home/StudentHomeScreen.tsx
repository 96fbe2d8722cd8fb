import { FigureTiles } from '../../../components/FigureTiles';
import { Page } from '../../../components/layout/Page';
import { Loadable } from '../../../components/Loadable';
import { Section } from '../../../components/Section';
import { formatPace, formatPercent, plural } from '../../../domain/format';
import { sumOf } from '../../../domain/questions/numbers';
import { useHousehold, useStudent } from '../../../store/hooks';
import type { StudentTabProps } from '../../navigation/routes';
import { StorageNotice } from '../../shared/StorageNotice';
import { useAction } from '../../shared/useAction';
import { useOwnBatches } from '../useOwnBatches';
import { HomeHero } from './HomeHero';
import { ReminderNotice, UploadsNotice, usePushToasts } from './HomeNotices';
import { TaskGroups } from './TaskGroups';
import { useHomework } from './useHomework';

const RECENT_DRILLS = 10;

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
      <Loadable source={homework}>{(items) => <TaskGroups homework={items} />}</Loadable>
      <RecentForm />
    </Page>
  );
}

function RecentForm() {
  const recent = useStudent().progress.recent.slice(-RECENT_DRILLS);
  if (recent.length === 0) return null;
  const accuracy = sumOf(recent.map((l) => l.correct)) / sumOf(recent.map((l) => l.total));
  const paceMs = sumOf(recent.map((l) => l.durationMs)) / sumOf(recent.map((l) => l.reached));
  return (
    <Section
      title="How you are doing"
      hint={`Your last ${recent.length > 1 ? plural(recent.length, 'drill') : 'drill'}`}
    >
      <FigureTiles
        figures={[
          { label: 'Accuracy', value: formatPercent(accuracy), hue: 'green' },
          { label: 'Time per sum', value: formatPace(paceMs), hue: 'blue' },
        ]}
      />
    </Section>
  );
}
