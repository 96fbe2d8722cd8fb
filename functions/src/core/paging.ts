import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 25;

/**
 * Visits every document of a query, a page at a time and side by side within a page. One that fails
 * holds up no other: the failures are thrown together at the end.
 */
export async function visitAll<T>(
  query: Query<T>,
  visit: (doc: QueryDocumentSnapshot<T>) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  let page = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await page.get();
    failures.push(...failuresOf(await Promise.allSettled(docs.map(async (doc) => visit(doc)))));
    if (docs.length < PAGE_SIZE) return throwAny(failures);
    page = page.startAfter(docs.at(-1));
  }
}

/** Maps a list a page at a time, which keeps a long one within Auth's rate limits. */
export async function inPages<T, R>(items: T[], map: (item: T) => Promise<R>): Promise<R[]> {
  const results: R[] = [];
  for (let from = 0; from < items.length; from += PAGE_SIZE) {
    results.push(...(await finishAll(items.slice(from, from + PAGE_SIZE).map(map))));
  }
  return results;
}

/** Like `Promise.all`, but nothing is still running when it throws. */
export async function finishAll<T>(jobs: Promise<T>[]): Promise<T[]> {
  throwAny(failuresOf(await Promise.allSettled(jobs)));
  return Promise.all(jobs);
}

function failuresOf(results: PromiseSettledResult<unknown>[]): unknown[] {
  return results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }): unknown => reason);
}

export function throwAny(failures: unknown[]): void {
  if (failures.length === 1) throw failures[0];
  if (failures.length > 1) throw new AggregateError(failures, failures.map(String).join('\n'));
}
