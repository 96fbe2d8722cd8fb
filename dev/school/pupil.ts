import { answerWithSlip, possibleSlips } from '../../src/domain/abacus/slips';
import { DAY, MINUTE, SECOND } from '../../src/domain/calendar';
import type { DrillPlan, Question } from '../../src/domain/model/question';
import type { Task } from '../../src/domain/model/task';
import type { Millis } from '../../src/domain/model/time';
import { seededRandom } from '../../src/domain/questions/random';
import { questionTotal } from '../../src/domain/questions/sections';
import type { drillsFor } from '../drills';
import { FIRST_DAY, timeOn } from './days';
import type { Habits, Trend } from './habits';

interface Child {
  student: { uid: string };
  habits: Habits;
  freePractice: DrillPlan;
  seed: number;
}

/** A child who sits down once a day, and works as their habits have it. */
export function pupil(
  drill: ReturnType<typeof drillsFor>,
  { student, habits, freePractice, seed }: Child,
) {
  const random = seededRandom(seed);
  const done = new Set<string>();

  function effortOn(plan: DrillPlan, day: number, at: Millis) {
    const asOfToday = ([from, to]: Trend) => to + ((from - to) * day) / FIRST_DAY;
    const rows = plan.sections[0]?.rows ?? 1;
    const usualMs = (asOfToday(habits.msPerNumber) * rows * random.int(85, 115)) / 100;
    const allowedMs = ((plan.timeLimitSec ?? Infinity) * SECOND) / questionTotal(plan.sections);
    return {
      at,
      msEach: Math.floor(Math.min(usualMs, allowedMs)),
      // Wrong answers are slips that children really make, so that the replay can explain them.
      given(question: Question) {
        const fumbled = habits.fumbles
          ? answerWithSlip(question, 'fiveBead', habits.fumbles)
          : null;
        if (fumbled !== null && random.chance(0.7)) return fumbled;
        if (random.chance(asOfToday(habits.accuracy))) return question.answer;
        return question.answer + random.pick(possibleSlips(question)).error;
      },
    };
  }

  function takesUp({ id, opensAt, dueAt }: Task, at: Millis): boolean {
    if (done.has(id) || at < opensAt + 15 * MINUTE || at > dueAt + DAY) return false;
    if (habits.leavesNewTasks && opensAt >= timeOn(-1, 0)) return false;
    const isDueToday = at <= dueAt && dueAt - at < DAY;
    return random.chance(habits.diligence * (isDueToday ? 1 : 0.4));
  }

  return async function sitDown(day: number, tasks: Task[]): Promise<void> {
    let at = Math.min(timeOn(day, 19), Date.now() - 60 * MINUTE) - random.int(0, 150) * MINUTE;
    const nextFinish = () => (at += 10 * MINUTE);
    for (const task of tasks.filter((one) => takesUp(one, at))) {
      done.add(task.id);
      await drill.task(student, task.id, effortOn(task.plan, day, nextFinish()));
    }
    if (!random.chance(habits.keenness)) return;
    await drill.practice(student, {
      plan: freePractice,
      seed: random.int(0, 1e9),
      ...effortOn(freePractice, day, nextFinish()),
    });
  };
}
