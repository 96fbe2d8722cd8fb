import { randomUUID } from 'node:crypto';

import type { Backend } from '../../functions/src/core/context';
import { readAll, refs } from '../../functions/src/core/refs';
import { buildersFor, formWith } from '../builders';
import { drillsFor } from '../drills';
import { classes, type DemoClass, type DemoTask } from './classes';
import { FIRST_DAY, timeOn, timeZone } from './days';
import { pupil } from './pupil';

export const demoPassword = 'abacus123';

const founded = timeOn(FIRST_DAY - 1, 17);

function datedForm({ opens, due, ...form }: DemoTask) {
  return { ...form, opensAt: timeOn(opens, 6), dueAt: timeOn(due, 21) };
}

/** Makes a batch and its children. `liveThrough` then plays one of its days. */
async function openClass(backend: Backend, teacher: { uid: string }, demo: DemoClass) {
  const { name, level, children, freePractice, tasks, drafts = [] } = demo;
  const make = buildersFor(backend);
  const docs = refs(backend.db);
  const batch = await make.batch(teacher, { name, level, timeZone, at: founded });

  const pupils = await Promise.all(
    Object.entries(children).map(async ([displayName, habits], place) => {
      const student = await make.student(batch, {
        displayName,
        password: demoPassword,
        at: founded,
      });
      const seed = level * 100 + place;
      return { student, sitDown: pupil(drillsFor(make), { student, habits, freePractice, seed }) };
    }),
  );

  // A draft has no handler: the teacher's device writes it.
  for (const draft of drafts) {
    const id = randomUUID();
    const form = formWith({ ...datedForm(draft), batchIds: [batch.id] });
    const updatedAt = timeOn(-1, 20);
    await docs
      .drafts()
      .doc(id)
      .set({ id, teacherId: teacher.uid, status: 'draft', audience: [], form, updatedAt });
  }

  async function liveThrough(day: number): Promise<void> {
    // What opens today or later was published yesterday.
    for (const task of tasks.filter(({ opens }) => Math.min(opens, -1) === day)) {
      await make.publish(teacher, [batch], { ...datedForm(task), at: timeOn(day, 6) });
    }
    const current = await readAll(
      docs
        .tasks()
        .where('audience', 'array-contains', batch.id)
        .where('dueAt', '>=', timeOn(day - 1, 0)),
    );
    await Promise.all(pupils.map(({ sitDown }) => sitDown(day, current)));
  }

  return { batch, students: pupils.map(({ student }) => student), liveThrough };
}

/** Plays a made-up school's last month through the real handlers, day by day. */
export async function loadSchool(backend: Backend, email?: string) {
  const make = buildersFor(backend);
  const teacher = await make.teacher({ email, password: demoPassword, at: founded });
  const opened = [];
  for (const demo of classes) opened.push(await openClass(backend, teacher, demo));

  for (let day = FIRST_DAY; day <= 0; day++) {
    // Repeats are made a week ahead, so this is often enough.
    if (day % 5 === 0) await make.schedule(timeOn(day, 0));
    await Promise.all(opened.map(({ liveThrough }) => liveThrough(day)));
  }

  // The codes that the children joined with have run out by now.
  for (const { batch } of opened) {
    await make.call(teacher, 'renewJoinCode', { batchId: batch.id, replace: false });
  }

  return { teacher, batches: opened.map(({ batch, students }) => ({ ...batch, students })) };
}
