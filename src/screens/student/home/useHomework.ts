import type { Homework } from '../../../domain/homework/homework';
import { useAppSelector } from '../../../store/hooks';
import { selectHomework, selectHomeworkReads } from '../../../store/student/homework';
import { useReadState, type Live } from '../../shared/useLive';

/** The session itself listens to the tasks, so that they download whichever screen is in view. */
export function useHomework(): Live<Homework[]> {
  return {
    ...useReadState(useAppSelector(selectHomeworkReads)),
    data: useAppSelector(selectHomework),
  };
}
