import { useState, type ReactNode } from 'react';

import type { DrillPlan, FormulaId } from '../../domain/model/question';
import { styleNames } from '../../domain/questions/describe';
import { adjusted, formatOf, withStyle, type Format } from '../../domain/questions/formats';
import { papers } from '../../domain/questions/papers';
import { defaultPlan } from '../../domain/questions/presets';
import { Choice } from '../forms/Choice';
import { Stack } from '../layout/Stack';
import { PaperEditor } from './PaperEditor';
import type { PlanProps } from './PlanProblemNotice';
import { SpeedFields } from './SpeedFields';
import { SettingsEditor } from './SettingsEditor';
import { TimeLimitField } from './TimeLimitField';

const formatNames: Record<Format, string> = { ...styleNames, paper: 'Paper' };

interface Props extends PlanProps {
  /** Offers a lesson, which starts from these formulas. */
  taught?: FormulaId[];
  formats?: readonly Format[];
  timeLimit?: 'required' | 'optional' | 'hidden';
  /** Stands above the settings of a single section. */
  presets?: ReactNode;
}

export function PlanEditor({
  plan,
  onChange,
  taught,
  formats = ['written', 'flash', 'dictation', 'paper'],
  timeLimit = 'required',
  presets,
}: Props) {
  // A look at the other kind of plan, paper or single section, loses nothing.
  const [setAside, keepAside] = useState<{ paper?: DrillPlan; single?: DrillPlan }>({
    paper: papers[0]?.plan,
  });
  const format = formatOf(plan);
  const [only] = plan.sections;

  function chooseFormat(next: Format) {
    const latest = { ...setAside, [format === 'paper' ? 'paper' : 'single']: plan };
    keepAside(latest);
    onChange(
      next === 'paper' ? (latest.paper ?? plan) : withStyle(latest.single ?? defaultPlan, next),
    );
  }

  return (
    <Stack gap="lg">
      <Choice
        label="Format"
        fill
        options={formats.map((value) => ({ value, label: formatNames[value] }))}
        value={format}
        onChange={chooseFormat}
      />
      <SpeedFields plan={plan} onChange={onChange} />
      {format === 'paper' || !only ? (
        <PaperEditor plan={plan} onChange={onChange} taught={taught} />
      ) : (
        <>
          {presets}
          <SettingsEditor
            settings={only}
            taught={taught}
            onChange={(settings) => onChange(adjusted(plan, { sections: [settings] }))}
          />
        </>
      )}
      {timeLimit !== 'hidden' && (
        <TimeLimitField plan={plan} onChange={onChange} optional={timeLimit === 'optional'} />
      )}
    </Stack>
  );
}
