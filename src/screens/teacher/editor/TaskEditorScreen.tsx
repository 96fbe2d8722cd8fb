import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/layout/Page';
import { Loadable } from '../../../components/Loadable';
import type { TeacherProps } from '../../navigation/routes';
import { useBatches } from '../useBatches';
import { TaskEditor } from './TaskEditor';

export function TaskEditorScreen(props: TeacherProps<'TaskEditor'>) {
  const { navigation, route } = props;
  const batches = useBatches();
  const active = batches.data?.filter(({ archived }) => !archived) ?? [];
  const title = route.params?.draftId ? 'Edit draft' : 'New task';
  if (active.length > 0) return <TaskEditor {...props} title={title} batches={active} />;

  return (
    <Page title={title} onBack={navigation.goBack}>
      <Loadable source={batches}>
        {() => (
          <EmptyState
            icon="people-outline"
            title="Create a batch first"
            hint="A task is set for a batch of students. Making one takes only a name and a level."
            action={{
              label: 'Go to Batches',
              onPress: () => navigation.popTo('Tabs', { screen: 'Batches' }),
            }}
          />
        )}
      </Loadable>
    </Page>
  );
}
