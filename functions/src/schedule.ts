import { resumeDeletions } from './accounts/deletion';
import { forgetOldGuesses } from './batches/redeem';
import { carryBoards } from './board/carry';
import type { Context } from './core/context';
import { throwAny } from './core/paging';
import { resumeMoves } from './history/move';
import { discardAbandonedLogins } from './students/logins';
import { makeDueRepeats } from './tasks/repeats';

const jobs: ((context: Context) => Promise<unknown>)[] = [
  makeDueRepeats,
  resumeDeletions,
  resumeMoves,
  carryBoards,
  discardAbandonedLogins,
  forgetOldGuesses,
];

/** Each job asks for the work that is due, so a run can be missed or doubled. All run if one fails. */
export async function runSchedule(context: Context): Promise<void> {
  const failures: unknown[] = [];
  for (const job of jobs) await job(context).catch((error: unknown) => failures.push(error));
  throwAny(failures);
}
