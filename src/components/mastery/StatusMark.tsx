import { View } from 'react-native';

import { radius, space, type Hue } from '../../config/tokens';
import { amountOf, signed } from '../../domain/abacus/formulas';
import type { FormulaStatus } from '../../domain/mastery/mastery';
import type { FormulaId } from '../../domain/model/question';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { themedStyles } from '../theme/themedStyles';

export const statusLooks: Record<FormulaStatus, { word: string; icon?: IconName; hue?: Hue }> = {
  mastered: { word: 'Mastered', icon: 'checkmark', hue: 'good' },
  learning: { word: 'Learning', icon: 'contrast', hue: 'blue' },
  weak: { word: 'Needs practice', icon: 'alert', hue: 'bad' },
  unknown: { word: 'Too few sums to tell' },
};

export const statuses: FormulaStatus[] = ['mastered', 'learning', 'weak', 'unknown'];

export const MARK_SIZE = 22;

/** Each status has its own shape. Only a weakness is filled in, and the unknown is left blank. */
export function StatusMark({ status }: { status: FormulaStatus }) {
  const styles = useStyles();
  const { icon, hue } = statusLooks[status];
  return (
    <View style={[styles.mark, styles[status]]}>
      {icon && <Icon name={icon} size={15} tone={status === 'weak' ? 'onBrand' : hue} />}
    </View>
  );
}

/** Heads a formula's mark, or its column of marks. */
export function FormulaSign({ formula }: { formula: FormulaId }) {
  return (
    <Text variant="caption" bold tabular maxFontSizeMultiplier={1.3}>
      {signed(amountOf(formula))}
    </Text>
  );
}

export function StatusKey() {
  return (
    <Row wrap style={useStyles().key}>
      {statuses.map((status) => (
        <Row key={status} gap="xs">
          <StatusMark status={status} />
          <Text variant="caption" tone="secondary">
            {statusLooks[status].word}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, hues }) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  mastered: { backgroundColor: hues.good.wash },
  learning: { backgroundColor: hues.blue.wash },
  weak: { backgroundColor: colors.danger },
  unknown: { borderWidth: 1, borderColor: colors.border },
  key: { columnGap: space.md },
}));
