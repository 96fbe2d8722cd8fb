import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, sizes, space } from '../../../config/tokens';
import { amountOf } from '../../../domain/abacus/formulas';
import { formatSum } from '../../../domain/format';
import type { Mistake } from '../../../domain/mastery/reteach';
import type { FormulaId } from '../../../domain/model/question';
import type { CommonProps } from '../../navigation/routes';

function slipWords({ slip }: Mistake, formula: FormulaId): string | null {
  if (slip === 'fiveBead') return 'five-bead forgotten';
  if (slip === 'carry') return `${amountOf(formula) < 0 ? 'borrow' : 'carry'} forgotten`;
  return slip && 'wrong friend';
}

interface Props {
  mistake: Mistake;
  formula: FormulaId;
  /** Whose mistake it is, in a list of several children's. */
  name?: string;
}

export function MistakeRow({ mistake, formula, name }: Props) {
  const { navigate } = useNavigation<CommonProps<'Replay'>['navigation']>();
  const { question, given } = mistake;
  const slip = slipWords(mistake, formula);
  return (
    <Touchable onPress={() => navigate('Replay', { question, given })} style={styles.row}>
      {!!name && <Avatar name={name} size={34} />}
      <Stack gap="none" grow>
        {!!name && <Text variant="strong">{name}</Text>}
        <Text variant="small" tabular>
          {formatSum(question)} = {question.answer}
        </Text>
        <Text variant="small" tone="bad" bold>
          Answered {given}
          {slip && ` · ${slip}`}
        </Text>
      </Stack>
      <Icon name="play-circle" size={26} tone="link" label="Show on the abacus" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.chip,
  },
});
