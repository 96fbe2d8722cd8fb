import { db } from '../../support/backend';

// prettier-ignore
const subcollections = [
  'badges', 'bests', 'board', 'calendar', 'enrollments', 'mastery', 'months', 'pointArchives',
  'pointEvents', 'private', 'questions', 'results',
];

/** Scans every collection, and gives the documents whose path or data has one of `words`, by path. */
export async function documentsMentioning(...words) {
  const roots = (await db.listCollections()).map(({ id }) => id);
  const groups = await Promise.all(
    [...roots, ...subcollections].map((name) => db.collectionGroup(name).get()),
  );
  const found = groups
    .flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.data()]))
    .filter((entry) => {
      const text = JSON.stringify(entry);
      return words.some((word) => text.includes(word));
    });
  return Object.fromEntries(found);
}

/** `service`, but its `method` fails from the `nth` call on, as when a function is cut short. */
export function failing(service, method, nth = 1) {
  let calls = 0;
  return new Proxy(service, {
    get(target, key) {
      const value = target[key];
      if (typeof value !== 'function') return value;
      return (...args) =>
        key === method && ++calls >= nth
          ? Promise.reject(new Error('Interrupted'))
          : value.apply(target, args);
    },
  });
}
