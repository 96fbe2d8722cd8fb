import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { ProblemSpot } from '../../../components/forms/ProblemSpot';
import { Select } from '../../../components/forms/Select';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { localDay, localDayStart } from '../../../domain/format';
import { repeats } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { usualEnd, withDates, type TaskDates } from '../../../domain/tasks/dates';
import { describeDates, repeatNames } from '../../../domain/tasks/wording';
import type { PartProps } from './part';

export function WhenPart({ form, onChange, problems, now }: PartProps & { now: Millis }) {
  const change = (dates: Partial<TaskDates>) => onChange(withDates(form, dates));
  const sound = !problems.opensAt && !problems.dueAt && !problems.repeatUntil;
  return (
    <Section title="When">
      <Card gap="lg">
        <Select
          label="Repeat"
          options={repeats.map((value) => ({ value, label: repeatNames[value] }))}
          value={form.repeat}
          onChange={(repeat) => change({ repeat })}
        />
        <ProblemSpot active={!!problems.opensAt}>
          <DateTimeField
            label="Opens"
            error={problems.opensAt}
            value={form.opensAt}
            onChange={(opensAt) => change({ opensAt })}
          />
        </ProblemSpot>
        <ProblemSpot active={!!problems.dueAt}>
          <DateTimeField
            label="Due"
            error={problems.dueAt}
            min={form.opensAt}
            value={form.dueAt}
            onChange={(dueAt) => change({ dueAt })}
          />
        </ProblemSpot>
        {form.repeat !== 'none' && (
          <SwitchRow
            icon="flag-outline"
            hue="pink"
            title="End on a date"
            value={form.repeatUntil !== null}
            onChange={(ends) => change({ repeatUntil: ends ? usualEnd(form) : null })}
          />
        )}
        {form.repeatUntil !== null && (
          <ProblemSpot active={!!problems.repeatUntil}>
            <DateTimeField
              label="Last day"
              mode="date"
              error={problems.repeatUntil}
              min={form.opensAt}
              value={localDayStart(form.repeatUntil)}
              onChange={(day) => change({ repeatUntil: localDay(day) })}
            />
          </ProblemSpot>
        )}
        {sound && <Notice icon="calendar-outline" message={describeDates(form, now)} />}
        {sound && form.dueAt <= now && (
          <Notice
            kind="warning"
            message="This due date has passed, so work on it will be marked late."
          />
        )}
      </Card>
    </Section>
  );
}
