import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../../components/overlays/Dialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/Toast';
import { GroupRow, RowGroup } from '../../../components/RowGroup';
import type { Batch } from '../../../domain/model/batch';
import type { Task } from '../../../domain/model/task';
import type { Millis } from '../../../domain/model/time';
import { duplicateForm } from '../../../domain/tasks/editing';
import { describeAudience, titleOf } from '../../../domain/tasks/wording';
import type { TeacherRoutes } from '../../navigation/routes';
import { useAction } from '../../shared/useAction';
import { useEndings, type Ending } from './useEndings';
import type { Listed } from './useTaskList';

interface Props {
  item: Listed;
  /** Those of its tasks that are on screen, which can be printed, or closed by themselves. */
  tasks?: Task[];
  batches: Batch[];
  now: Millis;
  onClose: () => void;
}

export function TaskMenu({ item, tasks = [], batches, now, onClose }: Props) {
  const navigation = useNavigation<NavigationProp<TeacherRoutes>>();
  const toast = useToast();
  const endings = useEndings(item, tasks, batches, now);
  const [asked, ask] = useState<Ending>();
  const ending = useAction(async ({ run, done }: Ending) => {
    await run();
    onClose();
    toast(done);
  });

  function duplicate() {
    onClose();
    navigation.navigate('TaskEditor', { start: duplicateForm(item.form, now) });
  }

  function print({ id }: Task) {
    onClose();
    navigation.navigate('Worksheet', { taskId: id });
  }

  return (
    <Sheet title={titleOf(item.form)} onClose={onClose}>
      <RowGroup>
        <GroupRow
          icon="copy-outline"
          hue="blue"
          title="Duplicate"
          hint="A copy with fresh dates and new questions."
          onPress={duplicate}
        />
        {tasks.map((task) => (
          <GroupRow
            key={task.id}
            icon="print-outline"
            hue="teal"
            title="Print a worksheet"
            hint={
              tasks.length > 1
                ? describeAudience(task, batches)
                : 'The same questions, with an answer key.'
            }
            onPress={() => print(task)}
          />
        ))}
        {endings.map((one) => (
          <GroupRow
            key={one.label}
            danger
            icon={one.icon}
            title={one.label}
            hint={one.scope}
            onPress={() => ask(one)}
          />
        ))}
      </RowGroup>
      {asked && (
        <Dialog
          danger
          icon={asked.icon}
          title={`${asked.label}?`}
          message={asked.consequence}
          confirmLabel={asked.confirm}
          busy={ending.busy}
          error={ending.failure?.message}
          onConfirm={() => ending.run(asked)}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
