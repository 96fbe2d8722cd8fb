import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Choice } from '../../../components/forms/Choice';
import { FilterPills } from '../../../components/forms/FilterPills';
import { SearchField } from '../../../components/forms/SearchField';
import { ListPage } from '../../../components/layout/ListPage';
import { useKeyboardVisible } from '../../../components/layout/useKeyboardVisible';
import { MINUTE } from '../../../domain/calendar';
import type { RosterOrder } from '../../../domain/figures/roster';
import type { Batch } from '../../../domain/model/batch';
import { truncateToMinute } from '../../../domain/tasks/dates';
import { BatchBoard } from '../../board/BatchBoard';
import type { TeacherProps } from '../../navigation/routes';
import { useNow } from '../../shared/useNow';
import { WithBatch } from '../WithBatch';
import { ArchivedNotice } from './Archiving';
import { BatchShortcuts } from './BatchShortcuts';
import { JoinCodeCard } from './JoinCodeCard';
import { RosterRow } from './RosterRow';
import { useRoster } from './useRoster';
import { describeLevel } from './wording';

const orders = [
  { value: 'name', label: 'Name' },
  { value: 'leastAccurate', label: 'Lowest accuracy' },
  { value: 'leastActive', label: 'Least active' },
  { value: 'mostAccurate', label: 'Highest accuracy' },
  { value: 'latestActive', label: 'Recently active' },
] as const;

export function BatchScreen({ route, navigation }: TeacherProps<'Batch'>) {
  return (
    <WithBatch batchId={route.params.batchId} title="Batch">
      {(batch) => <BatchDetail batch={batch} navigation={navigation} />}
    </WithBatch>
  );
}

interface Props extends Pick<TeacherProps<'Batch'>, 'navigation'> {
  batch: Batch;
}

function BatchDetail({ batch, navigation: { navigate, popTo, goBack } }: Props) {
  const batchId = batch.id;
  const [view, setView] = useState<'roster' | 'board'>('roster');
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<RosterOrder>('name');
  const { students, size, figuresByStudentId } = useRoster(batch, search, order);
  // To the minute, so that typing a search redraws no row.
  const now = truncateToMinute(useNow(MINUTE));
  const openStudent = useCallback(
    (studentId: string) => navigate('Student', { batchId, studentId }),
    [navigate, batchId],
  );
  const roster = view === 'roster' ? students : undefined;

  // With the keyboard open, the join code and shortcuts would push search results behind it.
  const isKeyboardVisible = useKeyboardVisible(useIsFocused());
  const showsBatchActions = !batch.archived && !isKeyboardVisible;
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    // Hiding them moves the search field up, possibly above the current scroll offset.
    if (isKeyboardVisible) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isKeyboardVisible]);

  return (
    <ListPage
      listRef={listRef}
      title={batch.name}
      subtitle={describeLevel(batch.level)}
      onBack={goBack}
      actions={[
        {
          icon: 'stats-chart-outline',
          label: 'Batch analytics',
          onPress: () => popTo('Tabs', { screen: 'Analytics', params: { batchId } }),
        },
        {
          icon: 'settings-outline',
          label: 'Batch settings',
          onPress: () => navigate('BatchSettings', { batchId }),
        },
      ]}
      hero={showsBatchActions ? <JoinCodeCard batch={batch} /> : undefined}
      source={roster}
      items={roster?.data}
      keyOf={({ studentId }) => studentId}
      renderItem={(student) => (
        <RosterRow
          student={student}
          figures={figuresByStudentId.get(student.studentId)}
          now={now}
          onOpen={openStudent}
        />
      )}
      empty={
        size > 0 ? (
          <EmptyState
            compact
            icon="search-outline"
            title="Nobody by that name"
            action={{ label: 'Show everyone', onPress: () => setSearch('') }}
          />
        ) : (
          <EmptyState
            compact
            icon="people-outline"
            title="No students yet"
            hint={batch.archived ? undefined : 'Share the join code, or add students from a list.'}
          />
        )
      }
    >
      {batch.archived && <ArchivedNotice batchId={batchId} />}
      {showsBatchActions && <BatchShortcuts batchId={batchId} />}
      <Choice
        label="Show"
        hideLabel
        fill
        options={[
          { value: 'roster', label: `Students (${batch.studentCount})` },
          { value: 'board', label: 'Leaderboard' },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'board' && <BatchBoard batchId={batchId} />}
      {roster && (size > 1 || search !== '') && (
        <>
          <SearchField label="Search students" value={search} onChangeText={setSearch} />
          <FilterPills label="Sort by" options={orders} value={order} onChange={setOrder} />
        </>
      )}
    </ListPage>
  );
}
