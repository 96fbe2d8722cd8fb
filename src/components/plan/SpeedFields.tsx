import { describeDigits } from '../../domain/questions/describe';
import { adjusted, pacesFor } from '../../domain/questions/formats';
import { flashGrades, gradeOf, gradePlan } from '../../domain/questions/playback';
import { Select } from '../forms/Select';
import { PlanProblemNotice, type PlanProps } from './PlanProblemNotice';

const gradeOptions = flashGrades.map(({ id, name, digits, rows, seconds }) => ({
  value: id,
  label: `${name} · ${describeDigits(digits)}, ${rows} in ${seconds} s`,
}));

/** Nothing for a written drill. A flash grade sets the whole plan: sums, speed and time. */
export function SpeedFields({ plan, onChange }: PlanProps) {
  if (plan.presentation.style === 'written') return null;
  const { style, msPerNumber } = plan.presentation;
  const paces = [...new Set([...pacesFor(plan, style), msPerNumber])].sort((a, b) => b - a);

  function chooseGrade(id: string) {
    const grade = flashGrades.find((one) => one.id === id);
    if (grade) onChange(gradePlan(grade));
  }

  return (
    <>
      <Select
        label="Speed"
        options={paces.map((value) => ({
          value,
          label: `${Math.round(value / 10) / 100} s for each number`,
        }))}
        value={msPerNumber}
        onChange={(pace) =>
          onChange(adjusted(plan, { presentation: { style, msPerNumber: pace } }))
        }
      />
      {style === 'flash' && (
        <Select
          label="Grade"
          placeholder="No grade"
          hint="A grade sets the sums and the speed for you."
          options={gradeOptions}
          value={gradeOf(plan)?.id}
          onChange={chooseGrade}
        />
      )}
      <PlanProblemNotice plan={plan} onChange={onChange} fields={['presentation', 'msPerNumber']} />
    </>
  );
}
