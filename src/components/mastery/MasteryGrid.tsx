import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { sizes, space } from '../../config/tokens';
import { formulaName } from '../../domain/abacus/formulas';
import type { Learner } from '../../domain/mastery/learners';
import { statusOf } from '../../domain/mastery/mastery';
import type { FormulaId } from '../../domain/model/question';
import { Card } from '../Card';
import { FilterPills } from '../forms/FilterPills';
import { Stack } from '../layout/Stack';
import { useWidth } from '../layout/useWidth';
import { ShowMore } from '../ShowMore';
import { Text } from '../Text';
import { themedStyles } from '../theme/themedStyles';
import { Touchable } from '../Touchable';
import { families, LARGEST_FAMILY, type Family } from './families';
import { FormulaSign, MARK_SIZE, statuses, StatusKey, statusLooks, StatusMark } from './StatusMark';

const NAME_WIDTH = 80;
const FAMILY_WIDTH = LARGEST_FAMILY * (MARK_SIZE + 2);

interface Props {
  learners: Learner[];
  /** The grid opens on this formula's family. */
  startAt?: FormulaId;
  onOpen(learner: Learner): void;
}

/** Students by formula: every family where there is room, and otherwise one at a time. */
export function MasteryGrid({ learners, startAt, onOpen }: Props) {
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  const [picked, setPicked] = useState<string>();
  const chosen =
    picked ?? families.find(({ formulas }) => !startAt || formulas.includes(startAt))?.name;
  const allFit = width >= 2 * NAME_WIDTH + families.length * FAMILY_WIDTH;
  const shown = families.filter(({ name }) => allFit || name === chosen);

  return (
    <Stack onLayout={onLayout}>
      {!allFit && (
        <FilterPills
          label="Formulas"
          options={families.map(({ name, shortName }) => ({ value: name, label: shortName }))}
          value={chosen}
          onChange={setPicked}
        />
      )}
      <Card>
        <ShowMore items={learners} atFirst={12} of="the mastery grid">
          {(rows) => (
            <View>
              <View aria-hidden style={styles.row}>
                <Cells shown={shown} titled>
                  {(formula) => <FormulaSign formula={formula} />}
                </Cells>
              </View>
              {rows.map((learner) => (
                <Touchable
                  key={learner.studentId}
                  aria-label={inWords(learner, shown)}
                  onPress={() => onOpen(learner)}
                  style={styles.row}
                >
                  <Cells name={learner.displayName} shown={shown}>
                    {(formula) => <StatusMark status={statusOf(learner.mastery, formula)} />}
                  </Cells>
                </Touchable>
              ))}
            </View>
          )}
        </ShowMore>
        <StatusKey />
      </Card>
    </Stack>
  );
}

interface CellsProps {
  name?: string;
  shown: Family[];
  titled?: boolean;
  children: (formula: FormulaId) => ReactNode;
}

function Cells({ name, shown, titled, children }: CellsProps) {
  const styles = useStyles();
  return (
    <>
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.name}>
        {name}
      </Text>
      {shown.map((family) => (
        <View key={family.name} style={styles.family}>
          {titled && (
            <Text variant="label" tone="secondary" align="center">
              {family.name}
            </Text>
          )}
          <View style={styles.cells}>
            {family.formulas.map((formula) => (
              <View key={formula} style={styles.cell}>
                {children(formula)}
              </View>
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

function inWords({ displayName, mastery }: Learner, shown: Family[]): string {
  const formulas = shown.flatMap((family) => family.formulas);
  const parts = statuses.flatMap((status) => {
    const names = formulas.filter((one) => statusOf(mastery, one) === status).map(formulaName);
    return names.length > 0 ? `${statusLooks[status].word}: ${names.join(', ')}.` : [];
  });
  return `Formulas of ${displayName}. ${parts.join(' ')}`;
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { flexGrow: 1, width: NAME_WIDTH },
  family: { flexGrow: 1, width: FAMILY_WIDTH, gap: 2 },
  cells: { flexDirection: 'row', justifyContent: 'center' },
  cell: { width: `${100 / LARGEST_FAMILY}%`, alignItems: 'center' },
}));
