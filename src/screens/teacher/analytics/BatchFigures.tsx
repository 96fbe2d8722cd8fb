import { memo } from 'react';

import { Deferred } from '../../../components/Deferred';
import { Grid } from '../../../components/layout/Grid';
import {
  behindWithTasks,
  everyStudent,
  improving,
  needingAttention,
  registerFigures,
  type Register,
} from '../../../domain/figures/analytics';
import { describeConcern } from '../../../domain/figures/attention';
import { describeGain } from '../../../domain/figures/improving';
import { plural } from '../../../domain/format';
import { Headlines } from './Headlines';
import { StudentList } from './StudentList';
import { Trends } from './Trends';

export const BatchFigures = memo(function BatchFigures({ register }: { register: Register }) {
  const students = everyStudent(register);
  return (
    <>
      <Headlines figures={registerFigures(register)} />
      <Grid minWidth={240} gap="lg" balanced>
        <StudentList
          title="Needs attention"
          icon="alert-circle"
          hue="bad"
          rows={needingAttention(students).map(({ student, concerns }) => ({
            student,
            why: concerns.map(describeConcern).join('\n'),
          }))}
          whenEmpty="Nobody is below 60% over their last 5 attempts, or has missed 2 due dates."
        />
        <StudentList
          title="Improving"
          icon="trending-up"
          hue="good"
          rows={improving(students).map(({ student, gain }) => ({
            student,
            why: describeGain(gain),
          }))}
          whenEmpty="Nobody has clearly gained accuracy or speed in these dates. It takes 4 attempts to tell."
        />
        {register.tasks.length > 0 && (
          <StudentList
            title="Not done"
            icon="time"
            hue="warning"
            rows={behindWithTasks(students).map(({ student, completion: { done, of } }) => ({
              student,
              why: `${of - done} of ${plural(of, 'task')} not done`,
            }))}
            whenEmpty="Nobody has a task left to do."
          />
        )}
      </Grid>
      <Deferred>
        <Trends register={register} />
      </Deferred>
    </>
  );
});
