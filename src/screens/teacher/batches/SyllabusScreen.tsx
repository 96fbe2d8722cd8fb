import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FactCards } from '../../../components/FactCards';
import { FormulaPicker } from '../../../components/plan/FormulaPicker';
import { Section } from '../../../components/Section';
import { formulaName } from '../../../domain/abacus/formulas';
import { defaultTaught, todaysLesson, type Syllabus } from '../../../domain/abacus/syllabus';
import type { Batch } from '../../../domain/model/batch';
import { formulaIds, type FormulaId } from '../../../domain/model/question';
import type { TeacherProps } from '../../navigation/routes';
import { WithBatch } from '../WithBatch';
import { BatchForm, ifChanged } from './BatchForm';

export function SyllabusScreen({ route }: TeacherProps<'Syllabus'>) {
  return (
    <WithBatch batchId={route.params.batchId} title="Syllabus">
      {(batch) => <Ticks batch={batch} />}
    </WithBatch>
  );
}

function nameLesson(syllabus: Syllabus): string {
  const focus = todaysLesson(syllabus).lesson?.focus[0];
  if (focus) return formulaName(focus);
  return syllabus.taught.length > 0 ? 'Revision' : 'Direct beads';
}

function Ticks({ batch }: { batch: Batch }) {
  const { level } = batch;
  const [taught = batch.taught, setTaught] = useState<FormulaId[]>();
  const usual = ifChanged(defaultTaught(level), taught);

  return (
    <BatchForm title="Syllabus" batch={batch} changes={{ taught: ifChanged(taught, batch.taught) }}>
      <FactCards
        facts={[
          {
            icon: 'checkmark-done',
            hue: 'green',
            label: 'Taught',
            value: `${taught.length} of ${formulaIds.length}`,
          },
          {
            icon: 'book',
            hue: 'violet',
            label: 'Today’s lesson',
            value: nameLesson({ level, taught }),
          },
        ]}
      />
      <Section
        title="Tick what you have taught"
        hint="Lessons and your students’ practice use these formulas. The one ticked last is today’s lesson."
      >
        <Card>
          <FormulaPicker values={taught} onChange={setTaught} />
        </Card>
      </Section>
      <Button
        variant="secondary"
        icon="refresh"
        label={`Use level ${level}’s formulas`}
        disabled={!usual}
        onPress={() => setTaught(usual)}
      />
    </BatchForm>
  );
}
