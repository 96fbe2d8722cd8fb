import { useNavigation } from '@react-navigation/native';

import { asFailure } from '../../api/failure';
import { useToast } from '../../components/overlays/Toast';
import type { Task } from '../../domain/model/task';
import { useAppDispatch } from '../../store/hooks';
import { startTask } from '../../store/slices/drill';
import type { StudentProps } from '../navigation/routes';
import { useAction } from '../shared/useAction';

export function useStartDrill() {
  const navigation = useNavigation<StudentProps<'Tabs'>['navigation']>();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { run } = useAction(async (task: Task) => {
    try {
      await dispatch(startTask(task));
      navigation.navigate('Drill');
    } catch (error) {
      toast(asFailure(error).message, 'error');
    }
  });
  return { startTask: run };
}
