import {
  amountOf,
  formulaKinds,
  formulaName,
  formulasOfKind,
  kindNames,
  signed,
} from '../../domain/abacus/formulas';
import { defaultTaught } from '../../domain/abacus/syllabus';
import { limits } from '../../domain/limits';
import { formulaIds, type FormulaId } from '../../domain/model/question';
import { Pill } from '../forms/Pill';
import { Grid } from '../layout/Grid';
import { Stack } from '../layout/Stack';
import { Section } from '../Section';

const teachingOrder = defaultTaught(limits.level.max);

interface Props {
  /** In the order ticked, since the last one ticked is today's lesson. */
  values: readonly FormulaId[];
  onChange: (values: FormulaId[]) => void;
  /** The formulas on offer. All 34 unless given. */
  among?: readonly FormulaId[];
}

export function FormulaPicker({ values, onChange, among = formulaIds }: Props) {
  const allTicked = (formulas: FormulaId[]) => formulas.every((one) => values.includes(one));
  const toggle = (formulas: FormulaId[]) =>
    onChange(
      allTicked(formulas)
        ? values.filter((one) => !formulas.includes(one))
        : [...new Set([...values, ...teachingOrder.filter((one) => formulas.includes(one))])],
    );

  return (
    <Stack gap="xl">
      {formulaKinds.map((kind) => {
        const family = formulasOfKind(kind).filter((one) => among.includes(one));
        if (family.length === 0) return null;
        const title = `${kindNames[kind]}s`;
        const lines = [
          family.filter((one) => amountOf(one) > 0),
          family.filter((one) => amountOf(one) < 0),
        ];
        return (
          <Stack key={kind} role="group" aria-label={title}>
            <Section
              title={title}
              action={{
                label: allTicked(family) ? 'Clear all' : 'Tick all',
                onPress: () => toggle(family),
              }}
            >
              {lines
                .filter(({ length }) => length > 0)
                .map((line) => (
                  <Grid key={line[0]} minWidth={66} balanced>
                    {line.map((formula) => (
                      <Pill
                        key={formula}
                        role="checkbox"
                        shape="choice"
                        option={{
                          value: formula,
                          label: signed(amountOf(formula)),
                          spokenLabel: formulaName(formula),
                        }}
                        chosen={values.includes(formula)}
                        onPress={() => toggle([formula])}
                      />
                    ))}
                  </Grid>
                ))}
            </Section>
          </Stack>
        );
      })}
    </Stack>
  );
}
