import { useMemo, useState } from 'react';

import { commonReads } from '../../../api/reads/common';
import { taskReads } from '../../../api/reads/tasks';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/forms/TextField';
import { Columns } from '../../../components/layout/Columns';
import { Page } from '../../../components/layout/Page';
import { Stack } from '../../../components/layout/Stack';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { PlanEditor } from '../../../components/plan/PlanEditor';
import { SampleQuestions } from '../../../components/plan/SampleQuestions';
import { GroupRow } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { todaysLesson } from '../../../domain/abacus/syllabus';
import { plural } from '../../../domain/format';
import {
  answerKeyPrintout,
  setNameOf,
  worksheetPrintout,
  type Worksheet,
} from '../../../domain/printing/worksheet';
import { describePlan } from '../../../domain/questions/describe';
import { withStyle } from '../../../domain/questions/formats';
import { generatePaper } from '../../../domain/questions/generate';
import { defaultPlan } from '../../../domain/questions/presets';
import { planProblem } from '../../../domain/questions/problems';
import { tidyText, titleProblem } from '../../../domain/text';
import { freshSeed } from '../../drill/freshSeed';
import type { TeacherProps, TeacherRoutes } from '../../navigation/routes';
import { derived, useLive } from '../../shared/useLive';
import { PrintButtons } from './PrintButtons';

function Pages({ sheet, hint }: { sheet: Worksheet; hint: string }) {
  const set = setNameOf(sheet.questions);
  return (
    <Section title={sheet.title} hint={hint}>
      <Card gap="xs">
        <GroupRow
          icon="grid-outline"
          hue="blue"
          title="Worksheet"
          hint={`${set} · ${plural(sheet.questions.length, 'question')} · ${describePlan(sheet.plan)}`}
        />
        <PrintButtons what="worksheet" make={() => worksheetPrintout(sheet)} />
      </Card>
      <Card gap="xs">
        <GroupRow
          icon="key-outline"
          hue="green"
          title="Answer key"
          hint={`${set} · For you only`}
        />
        <PrintButtons what="answer key" make={() => answerKeyPrintout(sheet)} />
      </Card>
    </Section>
  );
}

function FromTask({ taskId }: { taskId: string }) {
  const task = useLive(taskReads.task(taskId));
  const set = useLive(commonReads.questionSet(taskId));
  const sheet = task.data &&
    set.data && { title: task.data.title, plan: task.data.plan, questions: set.data.questions };
  return (
    <Loadable source={derived(sheet, task, set)}>
      {(loaded) =>
        loaded ? (
          <Pages sheet={loaded} hint="The same sums that students get in the app." />
        ) : (
          <Notice kind="warning" message="This task has been withdrawn." />
        )
      }
    </Loadable>
  );
}

function FromSettings({ batchId, ...start }: NonNullable<TeacherRoutes['Worksheet']>) {
  const batch = useLive(batchId ? commonReads.batch(batchId) : null).data;
  const [title, setTitle] = useState(start.title || 'Practice sheet');
  const [plan, setPlan] = useState(() => withStyle(start.plan ?? defaultPlan, 'written'));
  const [seed, setSeed] = useState(freshSeed);
  const questions = useMemo(
    () => (planProblem(plan) ? null : generatePaper(plan.sections, seed)),
    [plan, seed],
  );

  const lesson = batch && (
    <Button
      label="Use today’s lesson"
      icon="sparkles-outline"
      variant="secondary"
      onPress={() =>
        setPlan({
          ...plan,
          sections: plan.sections.map(({ questionCount }) => ({
            ...todaysLesson(batch),
            questionCount,
          })),
        })
      }
    />
  );
  const settings = (
    <Card gap="lg">
      <TextField label="Title" value={title} onChangeText={setTitle} error={titleProblem(title)} />
      <PlanEditor
        plan={plan}
        onChange={setPlan}
        taught={batch?.taught ?? []}
        formats={['written', 'paper']}
        timeLimit="optional"
        presets={lesson}
      />
    </Card>
  );
  const result = (
    <Stack gap="lg">
      <Section
        title="Preview"
        hint="Three sums from this sheet."
        action={{
          label: 'New sums',
          icon: 'refresh',
          disabled: !questions,
          onPress: () => setSeed(freshSeed()),
        }}
      >
        <SampleQuestions questions={questions ?? []} />
      </Section>
      {questions && !titleProblem(title) ? (
        <Pages
          sheet={{ title: tidyText(title), batchName: batch?.name, plan, questions }}
          hint="These sums are not kept, so print the key now too."
        />
      ) : (
        <Notice message="Fix the settings to print." />
      )}
    </Stack>
  );
  return <Columns left={settings} right={result} />;
}

export function WorksheetScreen({ navigation, route: { params = {} } }: TeacherProps<'Worksheet'>) {
  const { taskId } = params;
  return (
    <Page title="Worksheet" onBack={navigation.goBack} narrow={!!taskId}>
      {taskId ? <FromTask taskId={taskId} /> : <FromSettings {...params} />}
    </Page>
  );
}
