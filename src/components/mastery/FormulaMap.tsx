import { formulaName } from '../../domain/abacus/formulas';
import { masteredFormulasOf, statusOf, type Mastery } from '../../domain/mastery/mastery';
import { formulaIds } from '../../domain/model/question';
import { Card, Divider } from '../Card';
import { EmptyState } from '../EmptyState';
import { Grid } from '../layout/Grid';
import { Stack } from '../layout/Stack';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { families, LARGEST_FAMILY } from './families';
import { FormulaSign, StatusKey, statusLooks, StatusMark } from './StatusMark';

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
              const status = statusOf(mastery, formula);
              return (
                <Stack
                  key={formula}
                  accessible
                  role="img"
                  aria-label={`${formulaName(formula)}: ${statusLooks[status].word}`}
                  gap="none"
                  align="center"
                >
                  <FormulaSign formula={formula} />
                  <StatusMark status={status} />
                </Stack>
              );
            })}
          </Grid>
        </Stack>
      ))}
      <Divider />
      <StatusKey />
    </Card>
  );
}
