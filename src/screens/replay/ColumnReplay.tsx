import { useMemo, useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Grid } from '../../components/layout/Grid';
import { Page, type PageProps } from '../../components/layout/Page';
import { Stack } from '../../components/layout/Stack';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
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
const STAGE_HEIGHT = { least: 160, most: 460 };
/** The height that the stage leaves for the rest, so that stepping needs no scrolling. */
const ROOM = { frame: 182, step: 128, slip: 84 };

interface Props {
  header: PageProps;
  question: Question;
  slip: ExplainedSlip | null;
}

export function ColumnReplay({ header, question, slip }: Props) {
  const { width, height } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const steps = useMemo(() => stepsOf(question.operands), [question]);
  const slipAt = slip ? slip.step + 1 : 0;
  const playhead = usePlayhead(steps, slipAt);
  const { made, playing, goTo, togglePlay } = playhead;
  const isAtSlip = made === slipAt;
  const isLandscape = width > height;
  const below = isLandscape ? 0 : ROOM.step + (slip ? ROOM.slip : 0);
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
      <Stack style={isLandscape && styles.landscapeRow}>
        <View style={isLandscape && styles.landscapeStage}>
          <ReplayStage
            question={question}
            rods={Math.max(FEWEST_RODS, rodsNeeded(steps))}
            playhead={playhead}
            height={Math.max(STAGE_HEIGHT.least, Math.min(STAGE_HEIGHT.most, room))}
          />
        </View>
        <Stack gap="sm" grow={isLandscape}>
          <StepCard playhead={playhead} stepCount={steps.length} answer={question.answer} />
          <Notice
            kind="warning"
            icon="bulb"
            message={isAtSlip ? slip?.words : slip && `The likely slip is at step ${slipAt}.`}
            action={isAtSlip ? undefined : { label: 'Show me', onPress: () => show(slipAt) }}
          />
        </Stack>
      </Stack>
      <FormulasUsed steps={steps} goTo={show} />
    </Page>
  );
}

function FormulasUsed({ steps, goTo }: { steps: Step[]; goTo(made: number): void }) {
  const used = steps.map(({ formula }) => formula);
  const formulas = [...new Set(used)].filter((formula) => formula !== null);
  if (formulas.length === 0) return null;
  return (
    <Section title="Formulas in this sum">
      <Grid>
        {formulas.map((formula) => (
          <ListCard
            key={formula}
            title={formulaName(formula)}
            subtitle={formulaWords(formula)}
            hue="violet"
            onPress={() => goTo(used.indexOf(formula) + 1)}
          />
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  landscapeRow: { flexDirection: 'row' },
  landscapeStage: { flex: 1.6 },
});
