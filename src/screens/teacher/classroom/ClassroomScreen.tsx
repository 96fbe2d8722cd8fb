import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { commonReads } from '../../../api/reads/common';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Page } from '../../../components/layout/Page';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/overlays/Toast';
import { PlanEditor } from '../../../components/plan/PlanEditor';
import { todaysLesson } from '../../../domain/abacus/syllabus';
import { untimedPlan } from '../../../domain/drill/setups';
import type { Question } from '../../../domain/model/question';
import { withStyle } from '../../../domain/questions/formats';
import { generatePaper } from '../../../domain/questions/generate';
import { defaultSettings } from '../../../domain/questions/presets';
import { planProblem } from '../../../domain/questions/problems';
import { canPresent, NO_VOICE } from '../../drill/canPresent';
import { freshSeed } from '../../drill/freshSeed';
import type { TeacherProps } from '../../navigation/routes';
import { useAction } from '../../shared/useAction';
import { useLive } from '../../shared/useLive';
import { RoomRound } from './RoomRound';

/** Flash or dictation for the whole room. Nothing is marked or saved, so it needs no connection. */
export function ClassroomScreen({ navigation, route }: TeacherProps<'Classroom'>) {
  const toast = useToast();
  const batchId = route.params?.batchId;
  const batch = useLive(batchId ? commonReads.batch(batchId) : null).data;
  const [plan, setPlan] = useState(() => withStyle(untimedPlan(defaultSettings), 'flash'));
  const [questions, setQuestions] = useState<Question[] | null>(null);
  const stop = () => setQuestions(null);
  usePreventRemove(questions !== null, stop);

  const start = useAction(async () => {
    if (await canPresent(plan)) setQuestions(generatePaper(plan.sections, freshSeed()));
    else toast(NO_VOICE, 'error');
  });

  if (questions && plan.presentation.style !== 'written') {
    return <RoomRound questions={questions} presentation={plan.presentation} onEnd={stop} />;
  }
  return (
    <Page
      narrow
      title="Classroom"
      subtitle={batch?.name}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="play"
          label="Start"
          busy={start.busy}
          disabled={!!planProblem(plan)}
          onPress={start.run}
        />
      }
    >
      <Notice
        kind="info"
        icon="easel-outline"
        message="Turn this screen to the class, or project it. After each sum, a tap shows the answer."
      />
      <Card>
        <PlanEditor
          plan={plan}
          // A grade brings a time limit with it, and the room has no clock.
          onChange={(next) => setPlan({ ...next, timeLimitSec: null })}
          formats={['flash', 'dictation']}
          timeLimit="hidden"
          taught={batch?.taught ?? []}
          presets={
            batch && (
              <Button
                variant="secondary"
                icon="school-outline"
                label="Today’s lesson"
                onPress={() => setPlan({ ...plan, sections: [todaysLesson(batch)] })}
              />
            )
          }
        />
      </Card>
    </Page>
  );
}
