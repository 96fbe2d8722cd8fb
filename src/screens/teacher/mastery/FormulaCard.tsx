import type { ReactNode } from 'react';

import { Card, Divider } from '../../../components/Card';
import { Chip, type ChipProps } from '../../../components/Chip';
import { Row, Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { formulaName, formulaRule } from '../../../domain/abacus/formulas';
import type { FormulaId } from '../../../domain/model/question';

interface Props {
  formula: FormulaId;
  chip: ChipProps;
  children: ReactNode;
  testID?: string;
}

export function FormulaCard({ formula, chip, children, testID }: Props) {
  return (
    <Card testID={testID}>
      <Row align="flex-start">
        <Stack gap="none" grow>
          <Text variant="heading" role="heading" aria-level={3}>
            {formulaName(formula)}
          </Text>
          <Text variant="small" tone="secondary" tabular>
            {formulaRule(formula)}
          </Text>
        </Stack>
        <Chip {...chip} />
      </Row>
      <Divider />
      {children}
    </Card>
  );
}
