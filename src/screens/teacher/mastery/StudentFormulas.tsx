import { masteryReads } from '../../../api/reads/mastery';
import { Grid } from '../../../components/layout/Grid';
import { Loadable } from '../../../components/Loadable';
import { FormulaMap } from '../../../components/mastery/FormulaMap';
import { Section } from '../../../components/Section';
import { tallyOf, type Mastery } from '../../../domain/mastery/mastery';
import { mistakesWith } from '../../../domain/mastery/reteach';
import type { FormulaId } from '../../../domain/model/question';
import { useLive } from '../../shared/useLive';
import { FormulaCard } from './FormulaCard';
import { MistakeRow } from './MistakeRow';

export function StudentFormulas({ batchId, studentId }: { batchId: string; studentId: string }) {
  return (
    <Section title="Formula mastery" hint="From the latest sums, whatever the dates">
      <Loadable source={useLive(masteryReads.ofStudent(batchId, studentId))} quiet>
        {(known) => (
          <Grid gap="md" balanced>
            <FormulaMap mastery={known?.mastery} />
            {known?.mastery.weak.map((formula) => (
              <Weakness key={formula} mastery={known.mastery} formula={formula} />
            ))}
          </Grid>
        )}
      </Loadable>
    </Section>
  );
}

function Weakness({ mastery, formula }: { mastery: Mastery; formula: FormulaId }) {
  const { right, met } = tallyOf(mastery, formula);
  return (
    <FormulaCard formula={formula} chip={{ label: `${right} of ${met} right`, hue: 'bad' }}>
      {mistakesWith(mastery, formula).map((mistake, index) => (
        <MistakeRow key={index} mistake={mistake} formula={formula} />
      ))}
    </FormulaCard>
  );
}
