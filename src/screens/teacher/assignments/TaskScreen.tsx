import { taskReads } from '../../../api/reads/tasks';
import { Page } from '../../../components/layout/Page';
import { LoadState } from '../../../components/Loadable';
import type { TeacherProps } from '../../navigation/routes';
import { derived, useLive } from '../../shared/useLive';
import { useBatches } from '../useBatches';
import { TaskReport } from './TaskReport';

export function TaskScreen({ navigation, route: { params } }: TeacherProps<'Task'>) {
  const series = useLive(taskReads.series(params.seriesId));
  const named = useLive(params.taskId ? taskReads.task(params.taskId) : null);
  const batches = useBatches();

  // A named task that is withdrawn or out of reach gives way to the series' latest.
  const awaited = named.data === undefined && named.status === 'loading';
  if (!series.data || !batches.data || awaited) {
    return (
      <Page title="Task" onBack={navigation.goBack}>
        <LoadState source={derived(undefined, series, batches)} />
      </Page>
    );
  }
  const { batchIds } = series.data.form;
  return (
    <TaskReport
      key={params.taskId ?? params.seriesId}
      navigation={navigation}
      series={series.data}
      startAt={named.data ?? undefined}
      batches={batches.data.filter(({ id }) => batchIds.includes(id))}
    />
  );
}
