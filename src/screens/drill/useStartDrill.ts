import { useNavigation, useRoute } from '@react-navigation/native';

import { asFailure } from '../../api/failure';
import { useToast } from '../../components/overlays/Toast';
import { rerunOf, withQuestions, type Practice } from '../../domain/drill/setups';
import type { Work } from '../../domain/model/attempt';
import type { DrillPlan } from '../../domain/model/question';
import type { Task } from '../../domain/model/task';
import { useAppDispatch } from '../../store/hooks';
import { startDrill, startTask } from '../../store/slices/drill';
import type { StudentProps } from '../navigation/routes';
import { useAction } from '../shared/useAction';
import { canPresent, NO_VOICE } from './canPresent';
import { freshSeed } from './freshSeed';

/** Every way into a drill. What stands in the way is said before the clock starts. */
export function useStartDrill() {
  const navigation = useNavigation<StudentProps<'Tabs'>['navigation']>();
  const route = useRoute();
  const dispatch = useAppDispatch();
  const toast = useToast();

  const { run, busy } = useAction(async (plan: DrillPlan, begin: () => void | Promise<void>) => {
    if (!(await canPresent(plan))) return toast(NO_VOICE, 'error');
    try {
      await begin();
    } catch (error) {
      return toast(asFailure(error).message, 'error');
    }
    // One more go after another would otherwise pile results up behind the drill.
    if (route.name === 'Result') navigation.replace('Drill');
    else navigation.navigate('Drill');
  });

  return {
    starting: busy,
    startTask: (task: Task) => run(task.plan, () => dispatch(startTask(task))),
    startPractice: (practice: Practice) =>
      run(practice.plan, () => dispatch(startDrill(withQuestions(practice, freshSeed())))),
    startRerun: (work: Work) => run(work.plan, () => dispatch(startDrill(rerunOf(work)))),
  };
}
