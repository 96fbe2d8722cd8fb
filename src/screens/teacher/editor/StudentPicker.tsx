import { useMemo, useState } from 'react';

import { MultiChoice } from '../../../components/forms/Choice';
import { SearchField } from '../../../components/forms/SearchField';
import { ShowMore } from '../../../components/ShowMore';
import type { Enrollment } from '../../../domain/model/rollup';
import { matching } from '../../../domain/search';

const INITIAL_OPTION_COUNT = 40;
const MIN_STUDENT_COUNT_FOR_SEARCH = 16;

interface Props {
  students: readonly Enrollment[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** Appends `username` to a label if `displayName` is not unique in `students`. */
function createOptions(students: readonly Enrollment[]) {
  const names = students.map(({ displayName }) => displayName);
  return students.map(({ studentId, displayName, username }) => {
    const isUnique = names.indexOf(displayName) === names.lastIndexOf(displayName);
    return { value: studentId, label: isUnique ? displayName : `${displayName} (${username})` };
  });
}

export function StudentPicker({ students, selectedIds, onChange }: Props) {
  const [query, setQuery] = useState('');
  const options = useMemo(() => createOptions(students), [students]);
  const matches = matching(options, query, ({ label }) => label);
  return (
    <>
      {students.length >= MIN_STUDENT_COUNT_FOR_SEARCH && (
        <SearchField label="Search students" value={query} onChangeText={setQuery} />
      )}
      <ShowMore items={matches} atFirst={INITIAL_OPTION_COUNT} of="the students">
        {(visibleOptions) => (
          <MultiChoice
            label="Or only these"
            hint={matches.length === 0 ? 'Nobody by that name.' : undefined}
            options={visibleOptions}
            values={selectedIds}
            onChange={onChange}
          />
        )}
      </ShowMore>
    </>
  );
}
