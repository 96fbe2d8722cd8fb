import { SECOND } from '../../domain/calendar';
import { formatPace } from '../../domain/format';
import { limits } from '../../domain/limits';
import { comfortableTimeSec, playingTimeMs } from '../../domain/questions/playback';
import { questionTotal } from '../../domain/questions/sections';
import { Stepper } from '../forms/Stepper';
import { Row, Stack } from '../layout/Stack';
import { GroupRow, SwitchRow } from '../RowGroup';
import { PlanProblemNotice, type PlanProps } from './PlanProblemNotice';

const { max } = limits.timeLimitSec;

/** Minutes and seconds. With `optional`, a switch turns the clock off. */
export function TimeLimitField({ plan, onChange, optional }: PlanProps & { optional?: boolean }) {
  const limit = plan.timeLimitSec;
  const set = (timeLimitSec: number | null) => onChange({ ...plan, timeLimitSec });
  const [minutes, seconds] = [Math.floor((limit ?? 0) / 60), (limit ?? 0) % 60];
  const msEach = ((limit ?? 0) * SECOND - playingTimeMs(plan)) / questionTotal(plan.sections);
  const heading = {
    icon: 'timer-outline',
    hue: 'orange',
    title: 'Time limit',
    hint: msEach > 0 ? `${formatPace(msEach)} for each answer` : undefined,
  } as const;

  return (
    <Stack gap="sm">
      {optional ? (
        <SwitchRow
          {...heading}
          value={limit !== null}
          onChange={(on) => set(on ? Math.min(max, comfortableTimeSec(plan)) : null)}
        />
      ) : (
        <GroupRow {...heading} />
      )}
      {(limit !== null || !optional) && (
        <Row gap="md" align="flex-start">
          <Stepper
            grow
            label="Minutes"
            min={0}
            max={max / 60}
            value={minutes}
            onChange={(next) => set(next * 60 + seconds)}
          />
          <Stepper
            grow
            label="Seconds"
            min={0}
            max={59}
            step={15}
            value={seconds}
            onChange={(next) => set(minutes * 60 + next)}
          />
        </Row>
      )}
      <PlanProblemNotice plan={plan} onChange={onChange} fields={['timeLimitSec']} />
    </Stack>
  );
}
