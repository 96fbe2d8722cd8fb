import { useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Columns } from '../../components/layout/Columns';
import { Page, type PageProps } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { GroupRow, RowGroup } from '../../components/RowGroup';
import { useLayout } from '../../components/theme/useLayout';
import type { ExplainedSlip } from '../../domain/abacus/explain';
import { formulaName, formulaWords } from '../../domain/abacus/formulas';
import { rodsNeeded, stepsOf, type Step } from '../../domain/abacus/soroban';
import type { Question } from '../../domain/model/question';
import { ReplayControls } from './ReplayControls';
import { ReplayStage } from './ReplayStage';
import { StepCard } from './StepCard';
import { usePlayhead } from './usePlayhead';

const FEWEST_RODS = 3;
const STAGE_HEIGHT = { least: 160, most: 520 };
/** The height that the stage leaves for the rest, so that stepping needs no scrolling. */
const ROOM = { frame: 182, step: 128, slip: 84 };

interface Props {
  header: PageProps;
  question: Question;
  slip: ExplainedSlip | null;
}

export function ColumnReplay({ header, question, slip }: Props) {
  const { height, isTablet } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const steps = useMemo(() => stepsOf(question.operands), [question]);
  const slipAt = slip ? slip.step + 1 : 0;
  const playhead = usePlayhead(steps, slipAt);
  const { made, playing, goTo, togglePlay } = playhead;
  const below = isTablet ? 0 : ROOM.step + (slip ? ROOM.slip : 0);
  const room = height - top - bottom - ROOM.frame - below;
  const scroll = useRef<ScrollView>(null);

  function show(step: number) {
    scroll.current?.scrollTo({ y: 0, animated: false });
    goTo(step);
  }

  return (
    <Page
      {...header}
      scrollRef={scroll}
      actions={[
        {
          icon: playing ? 'pause' : 'play',
          label: playing ? 'Pause' : 'Play',
          onPress: togglePlay,
        },
      ]}
      footer={<ReplayControls playhead={playhead} />}
    >
      <Columns
        ratio={1.6}
        left={
          <ReplayStage
            question={question}
            rods={Math.max(FEWEST_RODS, rodsNeeded(steps))}
            playhead={playhead}
            height={Math.max(STAGE_HEIGHT.least, Math.min(STAGE_HEIGHT.most, room))}
          />
        }
        right={
          <>
            <Stack gap="sm">
              <StepCard playhead={playhead} stepCount={steps.length} answer={question.answer} />
              <Notice
                kind="warning"
                icon="bulb"
                message={made === slipAt ? slip?.words : slip && `The slip was at step ${slipAt}.`}
                action={
                  made === slipAt ? undefined : { label: 'Show me', onPress: () => show(slipAt) }
                }
              />
            </Stack>
            <FormulasUsed steps={steps} goTo={show} />
          </>
        }
      />
    </Page>
  );
}

function FormulasUsed({ steps, goTo }: { steps: Step[]; goTo(made: number): void }) {
  const used = steps.map(({ formula }) => formula);
  const formulas = [...new Set(used)].filter((formula) => formula !== null);
  if (formulas.length === 0) return null;
  return (
    <RowGroup title="Formulas in this sum">
      {formulas.map((formula) => (
        <GroupRow
          key={formula}
          title={formulaName(formula)}
          hint={formulaWords(formula)}
          onPress={() => goTo(used.indexOf(formula) + 1)}
        />
      ))}
    </RowGroup>
  );
}
