import fc from 'fast-check';

import { readAll } from '../../functions/src/core/refs';
import { Failure } from '../../src/api/failure';
import { signIn } from '../../src/store/entrance';
import { finishDrill } from '../../src/store/slices/drill';
import { answerFirst, finish, startPractice, stateOf } from '../support/app/home';
import { createPhone } from '../support/app/phone';
import { db } from '../support/backend';
import { docs, classOf, make } from './support/school';
import { eventsOf, progressOf } from './support/scores';

const PHONES = 10;
const DRILLS_EACH = 50;
const RIGHT = 6;

const networkFaults = [
  'lost request',
  'lost reply',
  'doubled',
  'expired token',
  'killed in flight',
];

/** The real handlers behind a bad connection. `roll` gives a seeded number below 100. */
function unreliableServer(students, roll, onFault) {
  const signIns = new Map();
  const handle = (who, name, request) =>
    make.call(who, name, JSON.parse(JSON.stringify(request))).catch((error) => {
      throw new Failure(error.refusal ?? 'unexpected');
    });

  return {
    connect: (slot, isAlive) => ({
      async signIn(address) {
        signIns.set(
          slot,
          students.find(({ username }) => address.startsWith(`${username}@`)),
        );
        return signIns.get(slot);
      },
      get: async ({ kind, path }) => (kind === 'query' ? [] : (await db.doc(path).get()).data()),
      async call(name, request) {
        const send = (who = signIns.get(slot)) => handle(who, name, request);
        if (!isAlive()) throw new Failure('offline');
        if (name !== 'submitAttempt') return send();

        const fault = networkFaults[Math.floor(roll() / 5)];
        if (!fault) return send();
        onFault(fault);
        if (fault === 'expired token') return send(null);
        if (fault === 'doubled') return send().then(() => send());
        if (fault !== 'lost request') await send();
        if (fault === 'killed in flight') return new Promise(() => undefined);
        throw new Failure('offline');
      },
      watch: () => () => undefined,
      watchSignOut: () => () => undefined,
      reconnect: async () => undefined,
    }),
  };
}

/** Siblings take turns on a phone that is killed now and then. Gives each one's attempt ids. */
async function shareAPhone(siblings, seed, faultsSeen) {
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 2000 });
  const roll = () => rolls.pop() ?? 99;
  let death = null;
  let noticeDeath;
  function onFault(fault) {
    faultsSeen[fault] = (faultsSeen[fault] ?? 0) + 1;
    if (fault.startsWith('killed')) noticeDeath((death = fault));
  }

  const phone = createPhone(unreliableServer(siblings, roll, onFault));
  let household = await phone.launch();
  for (const { username, password } of siblings) await signIn(household, username, password);

  const done = siblings.map(() => []);
  for (let turn = 0; turn < DRILLS_EACH * siblings.length; turn++) {
    if (death) {
      death = null;
      household = await phone.launch();
    }
    await household.enter(siblings[turn % siblings.length].uid);
    const session = household.activeSession();
    startPractice(household, turn);
    answerFirst(household, RIGHT);
    await session.flush();

    const died = new Promise((resolve) => (death ? resolve(death) : (noticeDeath = resolve)));
    let writesLeft = roll() < 10 ? roll() % 5 : -1;
    phone.beforeWrite = () => {
      if (writesLeft-- !== 0) return;
      phone.kill();
      onFault('killed while saving');
    };
    done[turn % siblings.length].push(finish(household, RIGHT));
    await Promise.race([session.sendUploads(), died]);
    writesLeft = -1;
  }

  rolls.length = 0;
  household = await phone.launch();
  for (const { uid } of siblings) {
    await household.enter(uid);
    household.activeSession().store.dispatch(finishDrill());
    await household.activeSession().sendUploads();
    expect(stateOf(household).uploads).toEqual([]);
  }
  await household.close();
  return done;
}

test('of 1,000 attempts through every kind of fault, none is lost and none doubled', async () => {
  const names = Array.from({ length: 2 * PHONES }, (_, n) => `Child ${n}`);
  const { batch, students } = await classOf(names);
  const faultsSeen = {};
  const phones = Array.from({ length: PHONES }, (_, n) =>
    shareAPhone(students.slice(2 * n, 2 * n + 2), n, faultsSeen),
  );
  const done = (await Promise.all(phones)).flat();

  expect(done.flat()).toHaveLength(1000);
  for (const fault of [...networkFaults, 'killed while saving'])
    expect(faultsSeen[fault]).toBeGreaterThan(20);

  const events = await eventsOf(batch);
  for (const [index, student] of students.entries()) {
    const attempts = await readAll(docs.attempts().where('studentId', '==', student.uid));
    expect(attempts.map(({ id }) => id).sort()).toEqual(done[index].sort());
    expect(await progressOf(student)).toMatchObject({
      drills: DRILLS_EACH,
      points: (DRILLS_EACH * RIGHT) / 2,
    });
    expect(events.filter(({ studentId }) => studentId === student.uid)).toHaveLength(DRILLS_EACH);
  }
}, 300_000);
