import { practiceReads } from '../../../api/reads/practice';
import { useToast } from '../../../components/overlays/Toast';
import { TileGrid, type Tile } from '../../../components/TileGrid';
import { formulaName } from '../../../domain/abacus/formulas';
import { levelOf, todaysLesson } from '../../../domain/abacus/syllabus';
import { practiceOf, sprintOf, untimedPlan, type Practice } from '../../../domain/drill/setups';
import { noMastery } from '../../../domain/mastery/mastery';
import { weakSpotSettings } from '../../../domain/mastery/reteach';
import type { DrillPlan, QuestionSettings } from '../../../domain/model/question';
import { withStyle } from '../../../domain/questions/formats';
import { isColumn } from '../../../domain/questions/numbers';
import { papers } from '../../../domain/questions/papers';
import { defaultSettings } from '../../../domain/questions/presets';
import { useSession } from '../../../store/hooks';
import { useBest } from '../../drill/useBest';
import { useLive } from '../../shared/useLive';
import { useOwnBatches } from '../useOwnBatches';
import { formatLooks } from './formatLooks';

interface Props {
  /** The last choice, from which the sprint, flash and dictation take their sums. */
  plan: DrillPlan;
  onStart(practice: Practice): void;
  onChoose(plan: DrillPlan): void;
}

const focusOf = ({ lesson }: QuestionSettings) => lesson?.focus.map(formulaName).join(', ');

export function PracticeTiles({ plan, onStart, onChoose }: Props) {
  const toast = useToast();
  const { batches, chosen: batch } = useOwnBatches();
  const mastery = useLive(practiceReads.mastery(useSession().uid));
  const [settings = defaultSettings] = plan.sections;
  const sprint = sprintOf(settings);
  const best = useBest(sprint);
  const columns = untimedPlan(settings.operations.every(isColumn) ? settings : defaultSettings);
  const weakSpots = batches
    .map((one) => weakSpotSettings(mastery.data?.mastery ?? noMastery, one))
    .find(Boolean);
  const unknown = mastery.data === undefined && mastery.status === 'offline';
  const startUntimed = (sums: QuestionSettings) => onStart(practiceOf(untimedPlan(sums)));
  const choosePlayed = (style: 'flash' | 'dictation') =>
    onChoose(plan.presentation.style === style ? plan : withStyle(columns, style));

  function workOnWeakSpots() {
    if (weakSpots) startUntimed(weakSpots);
    else if (unknown) toast('Connect to the internet to find your weak spots.', 'error');
    else toast('No weak spots so far. Keep practising!');
  }

  const tiles: (Tile | undefined)[] = [
    {
      icon: 'stopwatch',
      hue: 'orange',
      title: '1-minute sprint',
      hint: best === null ? 'Set your first best' : `Beat your best: ${best}`,
      onPress: () => onStart(sprint),
    },
    batch && {
      icon: 'school',
      hue: 'green',
      title: 'Today’s lesson',
      hint: focusOf(todaysLesson(batch)) || levelOf(batch.level).name,
      onPress: () => startUntimed(todaysLesson(batch)),
    },
    {
      ...formatLooks.flash,
      title: 'Flash',
      hint: 'Watch and add',
      onPress: () => choosePlayed('flash'),
    },
    {
      ...formatLooks.dictation,
      title: 'Dictation',
      hint: 'Listen and add',
      onPress: () => choosePlayed('dictation'),
    },
    {
      icon: 'barbell',
      hue: 'pink',
      title: 'Work on my weak spots',
      hint: weakSpots ? focusOf(weakSpots) : unknown ? 'Offline' : 'None so far',
      onPress: workOnWeakSpots,
    },
    {
      ...formatLooks.paper,
      title: 'Papers',
      hint: 'Like a competition',
      onPress: () => onChoose(plan.sections.length > 1 ? plan : (papers[0]?.plan ?? plan)),
    },
  ];
  return <TileGrid tiles={tiles.filter((tile) => tile !== undefined)} />;
}
