import { amountOf, formulaName, signed } from '../../domain/abacus/formulas';
import { masteredFormulasOf, statusOf, type Mastery } from '../../domain/mastery/mastery';
import { formulaIds } from '../../domain/model/question';
import { Card } from '../Card';
import { DayCell } from '../DayCells';
import { EmptyState } from '../EmptyState';
import { Grid } from '../layout/Grid';
import { Stack } from '../layout/Stack';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { families, LARGEST_FAMILY } from './families';
import { StatusKey, statusLooks } from './StatusMark';

/** How one student stands with every formula. */
export function FormulaMap({ mastery }: { mastery: Mastery | undefined }) {
  if (!mastery) {
    return (
      <Card>
        <EmptyState
          compact
          icon="grid-outline"
          title="No formulas to show yet"
          hint="They fill in with every drill of adding and subtracting."
        />
      </Card>
    );
  }

  const mastered = masteredFormulasOf(mastery).length;
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="strong">
          {mastered} of {formulaIds.length} formulas mastered
        </Text>
        <ProgressBar value={mastered / formulaIds.length} hue="good" />
      </Stack>
      {families.map(({ name, formulas }) => (
        <Stack key={name} gap="xs">
          <Text variant="label" tone="secondary">
            {name}
          </Text>
          <Grid columns={LARGEST_FAMILY} gap="xs">
            {formulas.map((formula) => {
              const { word, ...look } = statusLooks[statusOf(mastery, formula)];
              return (
                <DayCell
                  key={formula}
                  text={signed(amountOf(formula))}
                  label={`${formulaName(formula)}: ${word}`}
                  {...look}
                />
              );
            })}
          </Grid>
        </Stack>
      ))}
      <StatusKey />
    </Card>
  );
}
