import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/layout/Columns';
import { Page } from '../../../components/layout/Page';
import { Sheet } from '../../../components/overlays/Sheet';
import { PlanEditor } from '../../../components/plan/PlanEditor';
import { Section } from '../../../components/Section';
import { useLayout } from '../../../components/theme/useLayout';
import { practiceOf } from '../../../domain/drill/setups';
import type { DrillPlan } from '../../../domain/model/question';
import { defaultPlan } from '../../../domain/questions/presets';
import { planProblem } from '../../../domain/questions/problems';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/slices/preferences';
import { useStartDrill } from '../../drill/useStartDrill';
import { useOwnBatches } from '../useOwnBatches';
import { ChoiceCard } from './ChoiceCard';
import { PracticeTiles } from './PracticeTiles';

/** The choices are in a sheet on a phone, and beside the rest on a tablet. */
export function PracticeScreen() {
  const dispatch = useAppDispatch();
  const { isTablet } = useLayout();
  const { chosen: batch } = useOwnBatches();
  const { startPractice, starting } = useStartDrill();
  const remembered = useAppSelector((state) => state.preferences.lastPractice) ?? defaultPlan;
  const [draft, setDraft] = useState<DrillPlan | null>(null);
  const plan = draft ?? remembered;
  const impossible = planProblem(plan) !== null;

  function change(next: DrillPlan) {
    setDraft(next);
    if (!planProblem(next)) dispatch(preferencesChanged({ lastPractice: next }));
  }

  function start() {
    dispatch(preferencesChanged({ lastPractice: plan }));
    setDraft(null);
    void startPractice(practiceOf(plan));
  }

  const choice = (
    <ChoiceCard
      plan={isTablet && !impossible ? plan : remembered}
      starting={starting}
      disabled={impossible}
      onStart={start}
      onChange={isTablet ? undefined : () => setDraft(plan)}
    />
  );
  const ways = (
    <Section title="More ways to practise">
      <PracticeTiles plan={remembered} onStart={startPractice} onChoose={setDraft} />
    </Section>
  );
  const editor = (
    <PlanEditor plan={plan} onChange={change} taught={batch?.taught} timeLimit="optional" />
  );

  if (isTablet) {
    return (
      <Page title="Practice">
        <Columns
          left={
            <>
              {choice}
              {ways}
            </>
          }
          right={<Card>{editor}</Card>}
        />
      </Page>
    );
  }
  return (
    <Page title="Practice" hero={choice}>
      {ways}
      <Sheet
        visible={draft !== null}
        title="Choose your sums"
        onClose={() => setDraft(null)}
        footer={<Button icon="play" label="Start" disabled={impossible} onPress={start} />}
      >
        {editor}
      </Sheet>
    </Page>
  );
}
