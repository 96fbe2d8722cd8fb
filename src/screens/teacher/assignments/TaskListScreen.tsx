import { useState } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FilterPills } from '../../../components/forms/FilterPills';
import { ListPage } from '../../../components/layout/ListPage';
import { ListCard } from '../../../components/ListCard';
import { formatAgo } from '../../../domain/format';
import { describeAudience, describeTask, titleOf } from '../../../domain/tasks/wording';
import type { TeacherTabProps } from '../../navigation/routes';
import { useNow } from '../../shared/useNow';
import { useBatches } from '../useBatches';
import { SeriesCard } from './SeriesCard';
import { TaskMenu } from './TaskMenu';
import { useTaskList, type Listed, type StatusFilter } from './useTaskList';

const filters = [
  { value: 'all', label: 'All' },
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
  { value: 'closed', label: 'Closed' },
] as const;

const emptyWords: Record<StatusFilter, { title: string; hint: string }> = {
  all: { title: 'No tasks yet', hint: 'Set one drill, or a whole week of homework at once.' },
  published: { title: 'Nothing is published', hint: 'Tasks that take answers appear here.' },
  draft: { title: 'No drafts', hint: 'Save a task as a draft to finish it later.' },
  closed: { title: 'Nothing is closed', hint: 'A task that you close keeps its results here.' },
};

export function TaskListScreen({ navigation }: TeacherTabProps<'Assignments'>) {
  const now = useNow();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [menuFor, setMenuFor] = useState<Listed>();
  const list = useTaskList(filter, now);
  const batches = useBatches().data ?? [];
  const create = () => navigation.navigate('TaskEditor');

  function renderItem(item: Listed) {
    const { id, form } = item;
    const title = titleOf(form);
    const card = {
      testID: 'task-row',
      title,
      subtitle: describeTask(form),
      actions: (
        <IconButton
          icon="ellipsis-vertical"
          label={`More for ${title}`}
          onPress={() => setMenuFor(item)}
        />
      ),
    };
    const audience = { icon: 'people-outline', text: describeAudience(form, batches) } as const;
    return item.status === 'draft' ? (
      <ListCard
        {...card}
        hue="violet"
        chip={{ label: 'Draft', hue: 'violet' }}
        details={[
          audience,
          { icon: 'create-outline', text: `Saved ${formatAgo(item.updatedAt, now)}` },
        ]}
        onPress={() => navigation.navigate('TaskEditor', { draftId: id, start: form })}
      />
    ) : (
      <SeriesCard
        {...card}
        series={item}
        audience={audience}
        now={now}
        onPress={() => navigation.navigate('Task', { seriesId: id })}
      />
    );
  }

  return (
    <>
      <ListPage
        title="Assignments"
        actions={[{ icon: 'add', label: 'New task', onPress: create }]}
        source={list}
        items={list.data}
        keyOf={({ id, status }) => `${status}/${id}`}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="clipboard-outline"
            {...emptyWords[filter]}
            action={{ label: 'Set a task', icon: 'add', onPress: create }}
          />
        }
        after={
          list.showMore && <Button variant="secondary" label="Show older" onPress={list.showMore} />
        }
      >
        <FilterPills label="Status" options={filters} value={filter} onChange={setFilter} />
      </ListPage>
      {menuFor && (
        <TaskMenu
          item={menuFor}
          batches={batches}
          now={now}
          onClose={() => setMenuFor(undefined)}
        />
      )}
    </>
  );
}
