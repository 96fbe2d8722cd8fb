import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FilterPills } from '../../../components/forms/FilterPills';
import { ListPage } from '../../../components/layout/ListPage';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/RowGroup';
import { Skeleton } from '../../../components/Skeleton';
import { planImport } from '../../../domain/enrolling';
import { plural } from '../../../domain/format';
import { limits } from '../../../domain/limits';
import { tidyText } from '../../../domain/text';
import { RenameSheet } from '../../shared/RenameSheet';
import { EntryCard, type ReviewRow } from './EntryCard';
import { ListQuestions } from './ListQuestions';
import type { ListStepProps } from './steps';
import type { Entry } from './useDraftList';

const tabs = ['new', 'known', 'skipped'] as const;
type Tab = (typeof tabs)[number];

const wording: Record<Tab, { label: string; empty: string }> = {
  new: { label: 'New', empty: 'Nobody new on this list' },
  known: { label: 'On roster', empty: 'None of them is on the roster yet' },
  skipped: { label: 'Skipped', empty: 'Nothing was skipped' },
};

export function ReviewStep({ list, roster, onConfirm, ...page }: ListStepProps) {
  const [tab, setTab] = useState<Tab>('new');
  const [editing, setEditing] = useState<Entry | 'another' | null>(null);
  const [withCardless, setWithCardless] = useState(true);
  const { entries = [], read } = list.draft ?? {};
  const { busy, failure, run } = list.reading;

  const listed = entries.filter(({ skipped }) => !skipped);
  const { rows, newcomers, cardless } = planImport(listed, roster);
  const groups: Record<Tab, ReviewRow[]> = {
    new: rows.filter(({ adding }) => adding),
    known: rows.filter(({ adding, match }) => !adding && match),
    skipped: [
      ...rows.filter(({ adding, match }) => !adding && !match),
      ...entries.filter(({ skipped }) => skipped).map((name) => ({ name })),
    ],
  };
  const wanted = withCardless ? [...cardless, ...newcomers] : newcomers;
  const over = roster.length + newcomers.length - limits.studentsInBatch;
  const tooMany = `A batch holds up to ${limits.studentsInBatch} students. Leave out ${over} of these.`;
  const lost = entries.filter(({ skipped }) =>
    ['garbled', 'too-long'].includes(skipped?.reason ?? ''),
  );
  const settled = !busy && !read?.list.unclear;

  async function save(typed: string) {
    const displayName = tidyText(typed);
    if (editing === 'another') list.add(displayName);
    else if (editing) list.correct(editing.id, { displayName, skipped: undefined });
  }

  const footer = (
    <>
      <Notice kind="error" message={over > 0 ? tooMany : null} />
      <Button
        label={
          newcomers.length === 0 && wanted.length > 0
            ? `Get ${plural(wanted.length, 'card')}`
            : `Add ${plural(newcomers.length, 'student')}`
        }
        disabled={wanted.length === 0 || over > 0}
        onPress={() => onConfirm(wanted)}
      />
    </>
  );

  return (
    <>
      <ListPage
        {...page}
        title="Check the list"
        actions={
          settled
            ? [{ icon: 'add', label: 'Add a name', onPress: () => setEditing('another') }]
            : []
        }
        items={settled ? groups[tab] : undefined}
        keyOf={({ name }) => String(name.id)}
        renderItem={(row) => (
          <EntryCard
            {...row}
            onEdit={() => setEditing(row.name)}
            onInclude={(add) => list.correct(row.name.id, { add })}
          />
        )}
        empty={<EmptyState compact icon="people-outline" title={wording[tab].empty} />}
        footer={settled && footer}
      >
        <Notice kind="error" message={failure?.message} />
        {busy && <Skeleton />}
        {!busy && read && (
          <ListQuestions list={read.list} onChoose={(choice) => run(read.source, choice)} />
        )}
        {settled && lost.length > 0 && (
          <Notice
            kind="warning"
            message={`${plural(lost.length, 'name')} could not be used as written.`}
            action={{ label: 'Correct', onPress: () => setTab('skipped') }}
          />
        )}
        {settled && cardless.length > 0 && (
          <Card>
            <SwitchRow
              title={`Fresh cards for ${plural(cardless.length, 'student')}`}
              hint="Added earlier, but their cards were never shown."
              value={withCardless}
              onChange={setWithCardless}
            />
          </Card>
        )}
        {settled && (
          <FilterPills
            label="Show"
            options={tabs.map((value) => ({
              value,
              label: `${wording[value].label} ${groups[value].length}`,
            }))}
            value={tab}
            onChange={setTab}
          />
        )}
      </ListPage>
      {editing && (
        <RenameSheet
          title="Student’s name"
          name={editing === 'another' ? '' : editing.displayName}
          onSave={save}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
