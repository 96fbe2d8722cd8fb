import { useState } from 'react';

import { Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { HeroCard } from '../../../components/HeroCard';
import { ListPage } from '../../../components/layout/ListPage';
import { GroupRow, RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Shortcuts } from '../../../components/Shortcuts';
import { ShowMore } from '../../../components/ShowMore';
import { DASH, formatNumber, plural } from '../../../domain/format';
import { sumOf } from '../../../domain/questions/numbers';
import { useTeacher } from '../../../store/hooks';
import type { TeacherTabProps } from '../../navigation/routes';
import { StorageNotice } from '../../shared/StorageNotice';
import { useAction } from '../../shared/useAction';
import { useBatches } from '../useBatches';
import { BatchCard } from './BatchCard';
import { NewBatchSheet } from './NewBatchSheet';

export function BatchesScreen({ navigation: { navigate } }: TeacherTabProps<'Batches'>) {
  const { displayName } = useTeacher();
  const batches = useBatches();
  const refresh = useAction(batches.retry);
  const [creating, setCreating] = useState(false);
  const [created, setCreated] = useState(0);

  const active = batches.data?.filter(({ archived }) => !archived) ?? [];
  const archived = batches.data?.filter((batch) => batch.archived) ?? [];
  const count = (value: number) => (batches.data ? formatNumber(value) : DASH);
  const students = sumOf(active.map(({ studentCount }) => studentCount));
  const create = { label: 'New batch', icon: 'add', onPress: () => setCreating(true) } as const;
  const open = (batchId: string) => navigate('Batch', { batchId });

  const createTiles = [
    { icon: 'people', hue: 'violet', title: create.label, onPress: create.onPress },
    { icon: 'create', hue: 'blue', title: 'New task', onPress: () => navigate('TaskEditor') },
  ] as const;
  const toolTiles = [
    { icon: 'easel', hue: 'orange', title: 'Classroom', onPress: () => navigate('Classroom') },
    { icon: 'print', hue: 'teal', title: 'Worksheet', onPress: () => navigate('Worksheet') },
  ] as const;
  // With no active batch, the empty state has the "New batch" button and no task can be created.
  const tiles = active.length > 0 ? [...createTiles, ...toolTiles] : [...toolTiles];

  return (
    <>
      <ListPage
        header="tall"
        title="Batches"
        subtitle={displayName}
        hero={
          <HeroCard
            facts={[
              {
                icon: 'albums',
                hue: 'indigo',
                label: 'Active batches',
                value: count(active.length),
              },
              { icon: 'school', hue: 'green', label: 'Students', value: count(students) },
            ]}
          >
            <Divider />
            <Shortcuts tiles={tiles} />
          </HeroCard>
        }
        onRefresh={refresh.run}
        refreshing={refresh.busy}
        source={batches}
        items={active}
        keyOf={({ id }) => id}
        renderItem={(batch) => <BatchCard batch={batch} onPress={() => open(batch.id)} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={archived.length > 0 ? 'No active batches' : 'Create your first batch'}
            hint="A batch is one class. Students join it with a code, or you add them from a list."
            action={create}
          />
        }
        after={
          archived.length > 0 && (
            <ShowMore items={archived} atFirst={3} of="the archived batches">
              {(shown) => (
                <RowGroup title="Archived">
                  {shown.map(({ id, name, studentCount }) => (
                    <GroupRow
                      key={id}
                      icon="archive"
                      hue="neutral"
                      title={name}
                      hint={plural(studentCount, 'student')}
                      onPress={() => open(id)}
                    />
                  ))}
                </RowGroup>
              )}
            </ShowMore>
          )
        }
      >
        <StorageNotice />
        {active.length > 0 && <Section title="Your batches" />}
      </ListPage>
      <NewBatchSheet
        key={created}
        visible={creating}
        onClose={() => setCreating(false)}
        onCreated={() => {
          setCreating(false);
          setCreated(created + 1);
        }}
      />
    </>
  );
}
