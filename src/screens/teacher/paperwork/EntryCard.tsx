import { Avatar } from '../../../components/Avatar';
import { Button, IconButton } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import type { RosterRow } from '../../../domain/enrolling';
import { limits } from '../../../domain/limits';
import type { SkipReason } from '../../../domain/model/classList';
import type { Entry } from './useDraftList';

const reasons: Record<SkipReason, string> = {
  heading: 'a title or heading',
  total: 'a total',
  note: 'a note, not a name',
  'someone-else': 'seems to be a parent or teacher',
  'no-name': 'no name in it',
  'too-long': `longer than ${limits.nameLength} characters`,
  garbled: 'some letters were lost when the file was saved',
};

export interface ReviewRow {
  name: Entry;
  match?: RosterRow;
  adding?: boolean;
}

interface Props extends ReviewRow {
  onEdit(): void;
  onInclude(add: boolean): void;
}

function explain({ name: { skipped }, match, adding }: ReviewRow): string | undefined {
  if (skipped) return `Row ${skipped.row}: ${reasons[skipped.reason]}`;
  if (!match) return adding ? undefined : 'Left out by you';
  return adding
    ? `Another child, not ${match.username}`
    : `Seems to be ${match.displayName} (${match.username})`;
}

export function EntryCard({ onEdit, onInclude, ...row }: Props) {
  const { displayName, skipped } = row.name;
  return (
    <ListCard
      title={displayName}
      subtitle={explain(row)}
      leading={!skipped && <Avatar name={displayName} size={30} />}
      actions={
        row.adding ? (
          <>
            <IconButton icon="create-outline" label={`Edit ${displayName}`} onPress={onEdit} />
            <IconButton
              icon="close"
              label={`Leave out ${displayName}`}
              onPress={() => onInclude(false)}
            />
          </>
        ) : (
          <Button
            label="Add"
            spokenLabel={`Add ${displayName} anyway`}
            variant="quiet"
            compact
            onPress={skipped ? onEdit : () => onInclude(true)}
          />
        )
      }
    />
  );
}
