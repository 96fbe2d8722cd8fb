import { useState } from 'react';

import { Page } from '../../../components/layout/Page';
import { Section } from '../../../components/Section';
import { practiceOf } from '../../../domain/drill/setups';
import type { DrillPlan } from '../../../domain/model/question';
import { defaultPlan } from '../../../domain/questions/presets';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/slices/preferences';
import { useStartDrill } from '../../drill/useStartDrill';
import { ChoiceCard } from './ChoiceCard';
import { ChoiceSheet } from './ChoiceSheet';
import { PracticeTiles } from './PracticeTiles';

export function PracticeScreen() {
  const dispatch = useAppDispatch();
  const { startPractice, starting } = useStartDrill();
  const plan = useAppSelector((state) => state.preferences.lastPractice) ?? defaultPlan;
  const [choosing, setChoosing] = useState<DrillPlan | null>(null);
  const remember = (lastPractice: DrillPlan) => dispatch(preferencesChanged({ lastPractice }));

  function start(chosen: DrillPlan) {
    remember(chosen);
    setChoosing(null);
    void startPractice(practiceOf(chosen));
  }

  return (
    <Page
      title="Practice"
      hero={
        <ChoiceCard
          plan={plan}
          starting={starting}
          onStart={() => start(plan)}
          onChange={() => setChoosing(plan)}
        />
      }
    >
      <Section title="More ways to practise">
        <PracticeTiles plan={plan} onStart={startPractice} onChoose={setChoosing} />
      </Section>
      {choosing && (
        <ChoiceSheet
          initial={choosing}
          onChosen={remember}
          onStart={start}
          onClose={() => setChoosing(null)}
        />
      )}
    </Page>
  );
}
