import { shallowEqual } from 'react-redux';

import { Dialog } from '../../components/overlays/Dialog';
import { blanksOf } from '../../domain/drill/moves';
import { isTest, type DrillSetup } from '../../domain/drill/run';
import { plural } from '../../domain/format';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { finishDrill } from '../../store/slices/drill';
import { QuestionSheet } from './QuestionSheet';
import type { DrillControls } from './useDrillControls';

function leavingMeans(drill: DrillSetup, answered: number): string {
  if (isTest(drill)) return 'It will be handed in as it is, and you cannot take it again.';
  if (answered === 0) return 'You have not answered anything yet, so it will not count.';
  return `It will end here, and your ${plural(answered, 'answer')} will be marked.`;
}

interface Props {
  drill: DrillSetup;
  current: number;
  controls: DrillControls;
}

/** The question that is open over a drill, whose clock runs on. */
export function DrillPrompts({ drill, current, controls }: Props) {
  const dispatch = useAppDispatch();
  const blanks = useAppSelector(({ drill: { run } }) => (run ? blanksOf(run) : []), shallowEqual);
  const close = () => controls.ask(null);
  const ending = {
    cancelLabel: 'Keep going',
    onCancel: close,
    onConfirm: () => dispatch(finishDrill()),
  };

  if (controls.prompt === 'jump') {
    return (
      <QuestionSheet
        sections={drill.plan.sections}
        current={current}
        blanks={blanks}
        onPick={controls.jumpTo}
        onClose={close}
      />
    );
  }
  if (controls.prompt === 'submit') {
    const atEnd = current === drill.questions.length - 1 && !blanks.includes(current);
    return (
      <Dialog
        {...ending}
        title="Submit now?"
        message={`${plural(blanks.length, 'sum has', 'sums have')} no answer yet, and will count as wrong.`}
        confirmLabel="Submit"
        onCancel={() => controls.jumpTo(atEnd ? (blanks[0] ?? current) : current)}
      />
    );
  }
  return (
    <Dialog
      {...ending}
      title={`Leave this ${isTest(drill) ? 'test' : 'drill'}?`}
      message={leavingMeans(drill, drill.questions.length - blanks.length)}
      icon="exit-outline"
      confirmLabel="Leave"
      danger={isTest(drill)}
    />
  );
}
