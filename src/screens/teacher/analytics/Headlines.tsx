import { FigureTiles } from '../../../components/FigureTiles';
import type { Figures } from '../../../domain/figures/analytics';
import { rateOf } from '../../../domain/figures/completion';
import { DASH, formatNumber, formatPace, formatPercent, plural } from '../../../domain/format';

export const formatConsistency = (score: number | null) =>
  score === null ? DASH : formatNumber(score);

export function Headlines({ figures }: { figures: Figures }) {
  const { attempts, accuracy, msPerQuestion, consistency, completion } = figures;
  return (
    <FigureTiles
      figures={[
        {
          label: 'Mean accuracy',
          value: formatPercent(accuracy),
          hint: plural(attempts, 'attempt'),
          hue: 'green',
        },
        { label: 'Mean time', value: formatPace(msPerQuestion), hint: 'per question', hue: 'blue' },
        {
          label: 'Consistency',
          value: formatConsistency(consistency),
          hint: consistency === null ? 'needs 2 attempts' : 'out of 100',
          hue: 'violet',
        },
        {
          label: 'Completion',
          value: formatPercent(rateOf(completion)),
          hint:
            completion.of > 0
              ? `${formatNumber(completion.done)}/${formatNumber(completion.of)} done`
              : 'no tasks',
          hue: 'orange',
        },
      ]}
    />
  );
}
