import { useState } from 'react';

import type { CallRequest } from '../../../domain/contracts/calls';
import type { ListedName } from '../../../domain/enrolling';
import type { ClassList, ListChoice, SkippedRow } from '../../../domain/model/classList';
import { useSession } from '../../../store/hooks';
import { useAction } from '../../shared/useAction';

type Source = CallRequest<'previewRoster'>['source'];

export interface Entry extends ListedName {
  id: number;
  skipped?: SkippedRow;
}

interface Draft {
  entries: Entry[];
  corrected?: true;
  /** Absent for a single typed name, which is taken as it is. */
  read?: { source: Source; list: ClassList };
}

function entriesOf({ students, skipped }: ClassList): Entry[] {
  const left = skipped.map((row) => ({ displayName: row.text, skipped: row }));
  return [...students, ...left].map((entry, id) => ({ ...entry, id }));
}

/** A class list between being read and being confirmed, with the teacher's corrections. */
export function useDraftList(batchId: string) {
  const { call } = useSession();
  const [draft, setDraft] = useState<Draft | null>(null);

  const reading = useAction(async (from: Source | Promise<Source | null>, choice?: ListChoice) => {
    const source = await from;
    if (!source) return;
    const list = await call('previewRoster', { batchId, source, choice });
    setDraft({ entries: entriesOf(list), read: { source, list } });
  });

  const change = (edit: (entries: Entry[]) => Entry[]) =>
    setDraft((earlier) => ({ ...earlier, corrected: true, entries: edit(earlier?.entries ?? []) }));

  return {
    draft,
    reading,
    add: (displayName: string) =>
      change((entries) => [{ id: entries.length, displayName }, ...entries]),
    correct: (id: number, correction: Partial<Entry>) =>
      change((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, ...correction } : entry)),
      ),
    discard() {
      setDraft(null);
      reading.reset();
    },
  };
}

export type DraftList = ReturnType<typeof useDraftList>;
