import { Chip } from '../../components/Chip';
import type { Fact } from '../../components/FactCards';
import { FigureTiles } from '../../components/FigureTiles';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/layout/Stack';
import { formatDuration, formatPace, formatPercent } from '../../domain/format';
import type { Marks } from '../../domain/scoring/marking';
import { passes } from '../../domain/scoring/passing';
import { pointsOf } from '../../domain/scoring/points';
import { ScoreRing } from './ScoreRing';
import type { Result } from './useResult';

const GREAT = 0.8;

/** Judged on the sums reached, since few children finish a paper. */
function praiseFor({ accuracy, reachedAccuracy }: Marks): string {
  const share = reachedAccuracy ?? 0;
  if (accuracy === 1) return 'Perfect!';
  if (share >= GREAT) return 'Great work!';
  return share >= 0.5 ? 'Good going!' : 'Keep at it!';
}

interface Props {
  result: Result;
  marks: Marks;
  own: boolean;
  fresh: boolean;
}

export function ResultHero({ result: { state, work, award }, marks, own, fresh }: Props) {
  const { total, reached, accuracy } = marks;
  const { passPercent } = work.plan;
  const passed = passPercent !== undefined && passes(marks, passPercent);
  const honoured = !!award && (award.newBest || award.badges.length > 0);
  const points = `${award ? pointsOf(award) : 0}${state === 'waiting' ? ' pending' : ''}`;
  const facts: Fact[] = [
    { icon: 'locate', hue: 'green', label: 'Accuracy', value: formatPercent(accuracy) },
    { icon: 'timer', hue: 'blue', label: 'Time', value: formatDuration(marks.durationMs / 1000) },
    {
      icon: 'speedometer',
      hue: 'violet',
      label: 'Per sum',
      value: formatPace(marks.msPerQuestion),
    },
    { icon: 'star', hue: 'amber', label: 'Points', value: points },
  ];

  return (
    <HeroCard
      lead={
        <ScoreRing score={marks} celebrate={fresh && (honoured || passed || accuracy >= GREAT)} />
      }
      name={own ? praiseFor(marks) : undefined}
      facts={facts}
    >
      {passPercent !== undefined && (
        <Row justify="center">
          <Chip
            label={`${passed ? 'Passed' : 'Not passed yet'} · pass mark ${passPercent}%`}
            icon={passed ? 'ribbon' : 'flag'}
            hue={passed ? 'good' : 'warning'}
          />
        </Row>
      )}
      {(reached < total || work.plan.sections.length > 1) && (
        <FigureTiles
          figures={[
            { label: 'Reached', value: String(reached), hint: `of ${total}`, hue: 'blue' },
            {
              label: 'Right',
              value: formatPercent(marks.reachedAccuracy),
              hint: 'of those reached',
              hue: 'teal',
            },
          ]}
        />
      )}
    </HeroCard>
  );
}
