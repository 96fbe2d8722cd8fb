import { db } from '../../support/backend';

// The definitions in docs/teachers.md, worked from answers and tasks with none of the app's code.

const sum = (values) => values.reduce((a, b) => a + b, 0);
const mean = (values) => (values.length ? sum(values) / values.length : null);
const variance = (values) => mean(values.flatMap((a) => values.map((b) => (a - b) ** 2))) / 2;
const all = async (query) => (await query.get()).docs.map((doc) => doc.data());

function scoresOf(attempts) {
  const paced = attempts.filter((one) => one.reached);
  return {
    attempts: attempts.length,
    accuracy: mean(attempts.map((one) => one.right / one.asked)),
    msPerQuestion: paced.length
      ? sum(paced.map((one) => one.ms)) / sum(paced.map((one) => one.reached))
      : null,
  };
}

function steadiness(attempts) {
  const percents = attempts.slice(-10).map((one) => (100 * one.right) / one.asked);
  if (percents.length < 2) return null;
  return Math.max(0, 100 - Math.sqrt(variance(percents)));
}

function halvesOf(attempts, figure) {
  const halves = [
    attempts.filter((_, at) => at + 1 <= attempts.length / 2),
    attempts.filter((_, at) => at >= attempts.length / 2),
  ];
  const [before, after] = halves.map((half) => scoresOf(half)[figure]);
  const squaredError = sum(
    halves.map((half) => variance(half.map((one) => scoresOf([one])[figure])) / (half.length - 1)),
  );
  const real = attempts.length >= 4 && (after - before) ** 2 > 1.96 ** 2 * squaredError;
  return { before, after, real };
}

function gainIn(attempts) {
  const accuracy = halvesOf(attempts, 'accuracy');
  const pace = halvesOf(
    attempts.filter((one) => one.reached),
    'msPerQuestion',
  );
  const points = Math.round((accuracy.after - accuracy.before) * 100);
  if (accuracy.real && points >= 5) return 'accuracy';
  return pace.real && points >= 0 && pace.after <= 0.905 * pace.before ? 'pace' : null;
}

export async function rawFigures(teacher, batch, timeZone, now) {
  const dayAt = new Intl.DateTimeFormat('sv', { timeZone }).format;
  const between = (day, { from, to }) => from <= day && day <= to;
  const [uploads, tasks, users] = await Promise.all([
    all(db.collection('attempts').where('teacherIds', 'array-contains', teacher.uid)),
    all(db.collection('assignments').where('batchIds', 'array-contains', batch.id)),
    all(db.collection('users').where('batchIds', 'array-contains', batch.id)),
  ]);
  const students = users.filter(({ role }) => role === 'student');
  const attempts = uploads
    .sort((a, b) => a.finishedAt - b.finishedAt)
    .map(({ studentId, origin, questions, answers, startedAt, finishedAt }) => {
      const marks = questions.map((one, at) => [one.operator, one.answer === answers[at].given]);
      return {
        studentId,
        taskId: origin.taskId,
        finishedAt,
        marks,
        asked: marks.length,
        right: marks.filter(([, right]) => right).length,
        reached: answers.filter(({ given, ms }) => given !== null || ms > 0).length,
        ms: finishedAt - startedAt,
      };
    });

  const everBy = ({ id }) => attempts.filter(({ studentId }) => studentId === id);
  const by = (student, range) =>
    everBy(student).filter((one) => between(dayAt(one.finishedAt), range));
  const triesAt = (task, student) => everBy(student).filter(({ taskId }) => taskId === task.id);
  function setFor({ id, memberships }, range) {
    const { joinedAt } = memberships.findLast(({ batchId }) => batchId === batch.id);
    return tasks.filter(({ opensAt, dueAt, closedAt, studentIds }) => {
      const end = Math.min(dueAt, closedAt ?? now);
      const named = !studentIds || studentIds.includes(id);
      return named && opensAt <= now && joinedAt <= end && between(dayAt(end), range);
    });
  }

  function together(group, range, period = range) {
    const owed = group.flatMap((one) => setFor(one, period).map((task) => triesAt(task, one)));
    const soFar = { from: range.from, to: period.to };
    return {
      ...scoresOf(group.flatMap((one) => by(one, period))),
      consistency: mean(group.flatMap((one) => steadiness(by(one, soFar)) ?? [])),
      completion: { done: owed.filter((tries) => tries.length > 0).length, of: owed.length },
    };
  }

  function alone(student, range) {
    const missed = setFor(student, range).filter(
      (task) =>
        task.dueAt < now &&
        (task.closedAt === null || task.closedAt >= task.dueAt) &&
        !triesAt(task, student).some(({ finishedAt }) => finishedAt <= task.dueAt),
    ).length;
    const five = everBy(student).slice(-5);
    const low = sum(five.map((one) => 5 * one.right - 3 * one.asked)) < 0 && five.length === 5;
    const byOperation = {};
    for (const [operation, right] of everBy(student).flatMap(({ marks }) => marks)) {
      byOperation[operation] ??= { correct: 0, total: 0 };
      byOperation[operation].correct += Number(right);
      byOperation[operation].total += 1;
    }
    return {
      ...together([student], range),
      missed,
      reasons: [...(low ? ['accuracy'] : []), ...(missed >= 2 ? ['missed'] : [])],
      gain: gainIn(by(student, range)),
      rosterAccuracy: scoresOf(everBy(student).slice(-10)).accuracy,
      lastActiveAt: everBy(student).at(-1)?.finishedAt ?? null,
      byOperation,
    };
  }

  return {
    batch: (range, period) => together(students, range, period),
    students: (range) => Object.fromEntries(students.map((one) => [one.id, alone(one, range)])),
  };
}
