import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { useToast } from '../../components/overlays/Toast';
import type { DrillSetup } from '../../domain/drill/run';
import { useAppSelector, useSession } from '../../store/hooks';
import { selectRun } from '../../store/slices/drill';
import { selectResultsOnDevice } from '../../store/slices/results';
import type { StudentProps } from '../navigation/routes';
import { DrillPage } from './DrillPage';
import { DrillPrompts } from './DrillPrompts';
import { HardwareKeys } from './keypad/HardwareKeys';
import { Keypad } from './keypad/Keypad';
import { Stage } from './Stage';
import { useDrillClock } from './useDrillClock';
import { useDrillControls } from './useDrillControls';
import { useRun } from './useRun';

/** Runs the drill that is in the store, and gives way to its result however it ends. */
export function DrillScreen({ navigation }: StudentProps<'Drill'>) {
  const { store } = useSession();
  const toast = useToast();
  const [drill] = useState(() => selectRun(store.getState()));
  const running = useAppSelector((state) => selectRun(state) !== null);

  useEffect(() => {
    if (running) return;
    const results = selectResultsOnDevice(store.getState());
    if (drill && results.some(({ attempt }) => attempt.id === drill.id)) {
      // Deferred by one task, so that the upload is sent before Result's first render blocks it.
      const timer = setTimeout(() =>
        navigation.replace('Result', { attemptId: drill.id, fresh: true }),
      );
      return () => clearTimeout(timer);
    }
    toast('Nothing was answered, so that one does not count.');
    navigation.goBack();
  }, [running, drill, store, navigation, toast]);

  return drill && running && <RunningDrill drill={drill} />;
}

function RunningDrill({ drill }: { drill: DrillSetup }) {
  const { questions, plan } = drill;
  const current = useRun((run) => run.current) ?? 0;
  const controls = useDrillControls();
  const askToLeave = () => controls.ask('leave');
  useDrillClock();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, askToLeave);

  const written = plan.presentation.style === 'written';
  return (
    <DrillPage drill={drill} current={current} onLeave={askToLeave}>
      <Keypad
        lines={written ? Math.max(...questions.map(({ operands }) => operands.length)) : 1}
        nextLabel={current === questions.length - 1 ? 'Finish' : 'Next'}
        onKey={controls.press}
      >
        <Stage drill={drill} current={current} controls={controls} />
      </Keypad>
      {controls.prompt ? (
        <DrillPrompts drill={drill} current={current} controls={controls} />
      ) : (
        <HardwareKeys onKey={controls.press} />
      )}
    </DrillPage>
  );
}
