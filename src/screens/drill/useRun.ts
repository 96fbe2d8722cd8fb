import type { Run } from '../../domain/drill/run';
import { useAppSelector } from '../../store/hooks';

/** One fact about the run, so that a key press or a tick redraws only what shows it. */
export const useRun = <Fact>(pick: (run: Run) => Fact): Fact | undefined =>
  useAppSelector(({ drill: { run } }) => (run ? pick(run) : undefined));
