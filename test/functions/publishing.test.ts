import { randomUUID } from 'node:crypto';

import { formWith, planWith } from '../../dev/builders';
import { read, readAll } from '../../functions/src/core/refs';
import { DAY, HOUR } from '../../src/domain/calendar';
import { generatePaper } from '../../src/domain/questions/generate';
import { classOf, docs, make, outcomeOf } from './support/school';
import { calendarOf, tasksOf } from './support/tasks';

describe('publishTask', () => {
  it('stores the task, its questions with their seed, and its line in the calendar', async () => {
    const { teacher, batch } = await classOf();
    const dueAt = Date.parse('2030-01-31T19:00Z');
    const published = await make.publish(teacher, [batch], {
      kind: 'test',
      at: dueAt - DAY,
      dueAt,
    });
    const { taskId, seriesId, form } = published;
    const { seed, questions } = await read(docs.questionSet(taskId));

    expect(await tasksOf(published)).toMatchObject([
      { status: 'published', kind: 'test', audience: [batch.id], dueAt, dueDay: '2030-02-01' },
    ]);
    expect(questions).toEqual(generatePaper(form.plan.sections, seed));
    expect(await read(docs.series(seriesId))).toMatchObject({ form, nextRunAt: null });
    expect(await readAll(docs.calendar(batch.id))).toMatchObject([
      { month: '2030-02', tasks: { [taskId]: { taskId, seriesId, dueAt, closedAt: null } } },
    ]);
  });

  it('shares a task between batches with one plan, and not with an adjusted one', async () => {
    const { teacher, batch: a } = await classOf();
    const [b, c] = [await make.batch(teacher), await make.batch(teacher)];
    const harder = planWith({ digits: 3 });
    const batchPlans = { [b.id]: harder, [c.id]: planWith() };

    expect(await tasksOf(await make.publish(teacher, [a, b, c], { batchPlans }))).toMatchObject([
      { batchIds: [a.id, c.id], plan: planWith() },
      { batchIds: [b.id], plan: harder },
    ]);
  });

  it('publishes once on a retry, removes the draft, and refuses later changes', async () => {
    const { teacher, batch } = await classOf();
    const [seriesId, form] = [randomUUID(), formWith({ batchIds: [batch.id] })];
    const draft = docs.drafts().doc(seriesId);
    await draft.set({ id: seriesId, teacherId: teacher.uid, status: 'draft', audience: [], form });
    const publish = (changes = {}) =>
      make.call(teacher, 'publishTask', { seriesId, form: { ...form, ...changes } });

    const [first, doubled] = await Promise.all([publish(), publish()]);
    const questions = await make.questions(first.taskIds[0]);
    expect([doubled, await publish({ opensAt: form.opensAt + 15_000 })]).toEqual([first, first]);
    expect(await outcomeOf(publish({ title: 'Changed' }))).toBe('already-published');
    expect(await make.questions(first.taskIds[0])).toEqual(questions);
    expect(await tasksOf({ seriesId })).toHaveLength(1);
    expect(await read(draft)).toBeUndefined();
  });

  it('sets a task for those of the named children who are in the batch', async () => {
    const {
      teacher,
      batch,
      students: [riya],
    } = await classOf(['Riya', 'Omar']);
    const [outsider] = (await classOf(['Zoe'])).students;
    const studentIds = [riya.uid, outsider.uid];
    const published = await make.publish(teacher, [batch], { studentIds, reteach: 'combo+7' });

    expect(await tasksOf(published)).toMatchObject([
      { audience: [riya.uid], batchIds: [batch.id] },
    ]);
    expect(await calendarOf(batch)).toMatchObject([{ studentIds: [riya.uid], reteach: 'combo+7' }]);
    expect(await outcomeOf(make.publish(teacher, [batch], { studentIds: [outsider.uid] }))).toBe(
      'not-found',
    );
  });

  it('refuses impossible settings with what would work', async () => {
    const { teacher, batch } = await classOf();
    const plan = planWith({ operations: ['subtract'], rows: 11 });

    await expect(
      make.publish(teacher, [batch], { batchPlans: { [batch.id]: plan } }),
    ).rejects.toMatchObject({
      refusal: 'impossible-settings',
      message: expect.stringContaining('10 rows'),
    });
    expect(await calendarOf(batch)).toEqual([]);
  });
});

describe('closeTask', () => {
  it('closes a task once, in the calendar too', async () => {
    const { teacher, batch } = await classOf();
    const published = await make.publish(teacher, [batch]);
    const closedAt = published.form.opensAt + HOUR;
    await make.call(teacher, 'closeTask', published, { at: closedAt });
    await make.call(teacher, 'closeTask', published, { at: closedAt + HOUR });

    expect(await tasksOf(published)).toMatchObject([{ status: 'closed', closedAt }]);
    expect(await calendarOf(batch)).toMatchObject([{ closedAt }]);
    expect((await read(docs.series(published.seriesId))).status).toBe('closed');
  });

  it("cannot reach another teacher's task through one's own series", async () => {
    const [mine, theirs] = [await classOf(), await classOf()];
    const { seriesId } = await make.publish(mine.teacher, [mine.batch]);
    const { taskId } = await make.publish(theirs.teacher, [theirs.batch]);

    expect(await outcomeOf(make.call(mine.teacher, 'closeTask', { seriesId, taskId }))).toBe(
      'not-allowed',
    );
    expect((await read(docs.task(taskId))).status).toBe('published');
  });
});
