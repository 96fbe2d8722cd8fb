import { generatePaper } from '../../../src/domain/questions/generate';
import { signIn } from '../../../src/store/entrance';
import { finishDrill, startDrill, updateRun } from '../../../src/store/slices/drill';
import { plan, smallClass } from './documents';
import { createServer, PASSWORD } from './memoryServer';
import { createPhone } from './phone';

/** Lets timers and everything that they start run. Needs Jest's fake timers. */
export const pass = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);

/** A phone on which `login` has signed in to the small class. */
export async function signedIn(login = 'riya', { documents = {}, push = undefined } = {}) {
  const server = createServer({ ...smallClass(), ...documents });
  server.replies.submitAttempt = ({ clientId: id, source, answers, startedAt, finishedAt }) => {
    const task = server.documents[`assignments/${source.taskId}`];
    const { questions } = server.documents[`assignments/${source.taskId}/questions/set`] ?? source;
    const origin = { mode: source.mode, taskId: source.taskId, kind: task?.kind };
    return {
      id,
      origin,
      plan: (task ?? source).plan,
      questions,
      answers,
      startedAt,
      finishedAt,
      total: answers.length,
      award: { lines: [], badges: [] },
    };
  };
  const phone = createPhone(server, { push });
  const household = await phone.launch();
  await signIn(household, login, PASSWORD);
  await pass();
  return { server, phone, household };
}

export const stateOf = (household) => household.activeSession().store.getState();

export function startPractice(household, seed = 1) {
  const questions = generatePaper(plan.sections, seed);
  const origin = { mode: 'free', sprint: false };
  household
    .activeSession()
    .store.dispatch(startDrill({ origin, title: 'Free practice', plan, questions }));
}

export function answerFirst(household, count) {
  const answered = (run) =>
    run.answers.map((answer, index) =>
      index < count ? { given: run.questions[index].answer, ms: 3000 } : answer,
    );
  household
    .activeSession()
    .store.dispatch(updateRun((run) => ({ ...run, answers: answered(run) })));
}

/** Answers and hands in the drill under way. Gives the attempt's id. */
export function finish(household, right = 7) {
  const { id } = stateOf(household).drill.run;
  answerFirst(household, right);
  household.activeSession().store.dispatch(finishDrill());
  return id;
}

export function practise(household, right = 7) {
  startPractice(household);
  return finish(household, right);
}
