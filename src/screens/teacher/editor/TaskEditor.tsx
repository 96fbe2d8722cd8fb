import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ProblemSpots, useProblemFinder } from '../../../components/forms/ProblemSpot';
import { Columns } from '../../../components/layout/Columns';
import { Page } from '../../../components/layout/Page';
import { Row } from '../../../components/layout/Stack';
import { Notice } from '../../../components/Notice';
import { Dialog } from '../../../components/overlays/Dialog';
import { useToast } from '../../../components/overlays/Toast';
import { formulaName, formulaRule } from '../../../domain/abacus/formulas';
import type { Batch } from '../../../domain/model/batch';
import { tidyText } from '../../../domain/text';
import { useSession } from '../../../store/hooks';
import type { TeacherProps } from '../../navigation/routes';
import { useAction } from '../../shared/useAction';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useNow } from '../../shared/useNow';
import { BatchPlansPart } from './BatchPlansPart';
import { Preview } from './Preview';
import { QuestionsPart } from './QuestionsPart';
import { useTaskForm } from './useTaskForm';
import { WhenPart } from './WhenPart';
import { WhoPart } from './WhoPart';

type Props = TeacherProps<'TaskEditor'> & { title: string; batches: Batch[] };

export function TaskEditor({ navigation, route: { params }, title, batches }: Props) {
  const { uid, call, backend, services } = useSession();
  const now = useNow();
  const toast = useToast();
  const [id] = useState(() => params?.draftId ?? services.newId());
  const { form, setForm, problems, reteachFormula, changed, redated, fitToKeep, finish } =
    useTaskForm(params?.start ?? {}, batches, now);
  const { scrollRef, formRef, spots, showFirstProblem } = useProblemFinder();
  const guard = useLeaveGuard(changed);
  const [pressed, setPressed] = useState<'publish' | 'save'>();

  async function publish() {
    const finished = finish();
    if (!finished) return showFirstProblem();
    await call('publishTask', { seriesId: id, form: finished });
    toast('Published');
    guard.lift();
    if (navigation.isFocused()) navigation.replace('Task', { seriesId: id });
  }

  async function save() {
    if (!fitToKeep) return showFirstProblem();
    const kept = { ...form, title: tidyText(form.title) };
    await (
      await backend()
    ).saveDraft({
      id,
      teacherId: uid,
      status: 'draft',
      audience: [],
      form: kept,
      updatedAt: Math.round(now),
    });
    toast('Draft saved');
    guard.lift();
    if (navigation.isFocused()) navigation.goBack();
  }

  const sending = useAction((button: 'publish' | 'save') => {
    Keyboard.dismiss();
    guard.stay();
    setPressed(button);
    return button === 'publish' ? publish() : save();
  });
  const sends = (button: 'publish' | 'save') => ({
    busy: sending.busy && pressed === button,
    disabled: sending.busy,
    onPress: () => sending.run(button),
  });
  const seePublished = {
    label: 'See it',
    onPress: () => navigation.push('Task', { seriesId: id }),
  };
  const part = { form, onChange: setForm, problems, batches };

  return (
    <Page
      title={title}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={
        <>
          <Notice
            kind="error"
            message={sending.failure?.message}
            action={sending.failure?.reason === 'already-published' ? seePublished : undefined}
            onDismiss={sending.reset}
          />
          <Row>
            <Button grow variant="secondary" label="Save draft" {...sends('save')} />
            <Button grow icon="paper-plane-outline" label="Publish" {...sends('publish')} />
          </Row>
        </>
      }
    >
      {redated && <Notice message="Its dates had passed, so they were moved forward." />}
      {reteachFormula && (
        <Notice
          icon="bandage-outline"
          title={`Reteach ${formulaName(reteachFormula)}`}
          message={`The sums practise ${formulaRule(reteachFormula)}.`}
        />
      )}
      <View ref={formRef} collapsable={false}>
        <ProblemSpots value={spots}>
          <Columns
            left={
              <>
                <WhoPart {...part} />
                <WhenPart {...part} now={now} />
              </>
            }
            right={
              <>
                <QuestionsPart {...part} />
                <Preview plan={form.plan} />
                <BatchPlansPart {...part} />
              </>
            }
          />
        </ProblemSpots>
      </View>
      <Dialog
        visible={guard.asking && !sending.busy}
        danger
        title="Discard your changes?"
        message="They have not been saved or published."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onCancel={guard.stay}
        onConfirm={guard.leave}
      >
        <Button
          variant="quiet"
          icon="save-outline"
          label="Save as a draft instead"
          {...sends('save')}
        />
      </Dialog>
    </Page>
  );
}
