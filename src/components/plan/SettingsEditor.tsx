import { useMemo } from 'react';

import { limits } from '../../domain/limits';
import {
  operations,
  type FormulaId,
  type Lesson,
  type Operation,
  type QuestionSettings,
} from '../../domain/model/question';
import { operationNames } from '../../domain/questions/describe';
import { isColumn } from '../../domain/questions/numbers';
import { withDigits, withOperations } from '../../domain/questions/presets';
import { settingsProblem } from '../../domain/questions/problems';
import { MultiChoice } from '../forms/Choice';
import { Stepper } from '../forms/Stepper';
import { Grid } from '../layout/Grid';
import { Stack } from '../layout/Stack';
import { SwitchRow } from '../RowGroup';
import { LessonField } from './LessonField';
import { ProblemNotice } from './ProblemNotice';

interface Props {
  settings: QuestionSettings;
  onChange: (settings: QuestionSettings) => void;
  /** Offers a lesson, which starts from these formulas. */
  taught?: FormulaId[];
  /** The operations on offer. All five unless given. */
  among?: readonly Operation[];
  /** For a drill with no set number of questions. */
  hideCount?: boolean;
}

function secondLabel(chosen: Operation[]): string {
  if (!chosen.includes('divide')) return 'Multiplier digits';
  return chosen.includes('multiply') ? '× and ÷ by digits' : 'Divisor digits';
}

export function SettingsEditor({
  settings,
  onChange,
  taught,
  among = operations,
  hideCount,
}: Props) {
  const problem = useMemo(() => settingsProblem(settings), [settings]);
  const { lesson, ...plain } = settings;
  const hasColumns = settings.operations.some(isColumn);
  const change = (part: Partial<QuestionSettings>) => onChange({ ...settings, ...part });
  const changeLesson = (next: Lesson | undefined) =>
    onChange(next ? { ...plain, lesson: next } : plain);

  return (
    <Stack gap="lg">
      <MultiChoice
        label="Operations"
        fill
        options={among.map((value) => ({ value, label: operationNames[value] }))}
        values={settings.operations}
        onChange={(chosen) => onChange(withOperations(settings, chosen))}
      />
      <Grid minWidth={135} gap="md" balanced>
        <Stepper
          label="Digits"
          {...limits.digits}
          value={settings.digits}
          onChange={(digits) => onChange(withDigits(settings, digits))}
        />
        {!settings.operations.every(isColumn) && (
          <Stepper
            label={secondLabel(settings.operations)}
            min={limits.digits.min}
            max={settings.digits}
            value={settings.secondDigits}
            onChange={(secondDigits) => change({ secondDigits })}
          />
        )}
        {hasColumns && (
          <Stepper
            label="Rows"
            {...limits.rows}
            value={settings.rows}
            onChange={(rows) => change({ rows })}
          />
        )}
        {!hideCount && (
          <Stepper
            label="Questions"
            {...limits.questionCount}
            step={5}
            value={settings.questionCount}
            onChange={(questionCount) => change({ questionCount })}
          />
        )}
      </Grid>
      <ProblemNotice problem={problem} onFix={onChange} />
      {settings.shortQuotient !== undefined && settings.operations.includes('divide') && (
        <SwitchRow
          title="Short quotients"
          hint="As in the exam: 456 ÷ 8, but never 856 ÷ 8."
          value={settings.shortQuotient}
          onChange={(shortQuotient) => change({ shortQuotient })}
        />
      )}
      {hasColumns && (taught || lesson) && (
        <LessonField lesson={lesson} taught={taught ?? []} onChange={changeLesson} />
      )}
    </Stack>
  );
}
