import { useState } from 'react';

import { formulaName } from '../../domain/abacus/formulas';
import { plural } from '../../domain/format';
import type { FormulaId, Lesson } from '../../domain/model/question';
import { Button } from '../Button';
import { Choice } from '../forms/Choice';
import { Sheet } from '../overlays/Sheet';
import { GroupRow, SwitchRow } from '../RowGroup';
import { FormulaPicker } from './FormulaPicker';

interface Props {
  lesson: Lesson | undefined;
  onChange: (lesson: Lesson | undefined) => void;
  /** What a new lesson starts with. */
  taught: FormulaId[];
}

function summary(lesson: Lesson | undefined): string {
  if (!lesson) return 'Any numbers';
  if (lesson.taught.length === 0) return 'Direct beads only';
  const [first, second] = lesson.focus;
  const taught = `${lesson.taught.length} taught`;
  if (!first) return taught;
  return `${taught} · focus on ${second ? plural(lesson.focus.length, 'formula') : formulaName(first)}`;
}

/** One row, which opens a sheet for the formulas that sums may use and must use. */
export function LessonField({ lesson, onChange, taught }: Props) {
  const [open, setOpen] = useState(false);
  const [setAside, keepAside] = useState<Lesson>();
  const close = () => setOpen(false);

  function limit(on: boolean) {
    keepAside(lesson);
    onChange(on ? (setAside ?? { taught, focus: [] }) : undefined);
  }

  return (
    <>
      <GroupRow
        icon="school-outline"
        hue="violet"
        title="Abacus formulas"
        hint={summary(lesson)}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Abacus formulas"
        subtitle={summary(lesson)}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <SwitchRow
          title="Only taught formulas"
          hint="No step needs a formula that is not ticked."
          value={!!lesson}
          onChange={limit}
        />
        {lesson && <LessonLists lesson={lesson} onChange={onChange} />}
      </Sheet>
    </>
  );
}

const listHints = {
  taught: 'With none ticked, sums use direct beads only.',
  focus: 'Every sum uses one of these. Tick none to mix them all.',
};

function LessonLists({ lesson, onChange }: { lesson: Lesson; onChange: (lesson: Lesson) => void }) {
  const [list, setList] = useState<keyof Lesson>('taught');
  return (
    <>
      <Choice
        label="Formulas to tick"
        hideLabel
        fill
        hint={listHints[list]}
        options={[
          { value: 'taught', label: 'Taught' },
          { value: 'focus', label: 'Focus', disabled: lesson.taught.length === 0 },
        ]}
        value={list}
        onChange={setList}
      />
      {list === 'taught' ? (
        <FormulaPicker
          values={lesson.taught}
          onChange={(taught) =>
            onChange({ taught, focus: lesson.focus.filter((one) => taught.includes(one)) })
          }
        />
      ) : (
        <FormulaPicker
          among={lesson.taught}
          values={lesson.focus}
          onChange={(focus) => onChange({ ...lesson, focus })}
        />
      )}
    </>
  );
}
