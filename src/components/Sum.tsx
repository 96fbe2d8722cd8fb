import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSigned, formatSum } from '../domain/format';
import type { Question } from '../domain/model/question';
import { Text, toneColor, type Tone } from './Text';
import { useTheme } from './theme/ThemeProvider';

type Shown = Pick<Question, 'operands' | 'operator'>;

// In units of the font size.
const LINE = 1.15;
const FIGURE_WIDTH = 0.68;
const RULE_ROOM = 0.3;

const isColumn = ({ operator }: Shown) => operator !== 'multiply' && operator !== 'divide';
const linesOf = (question: Shown) =>
  isColumn(question) ? question.operands.map(formatSigned) : [formatSum(question)];

/** The largest font size, up to `most`, at which a sum and its rule fit in a box. */
export function sumFontSize(question: Shown, box: { width: number; height: number }, most = 64) {
  const lines = linesOf(question);
  const longest = Math.max(...lines.map(({ length }) => length));
  const byHeight = box.height / (lines.length * LINE + RULE_ROOM);
  const byWidth = box.width / ((longest + 1) * FIGURE_WIDTH);
  return Math.max(1, Math.floor(Math.min(most, byHeight, byWidth)));
}

/** The type of a sum, for setting an answer in line with it. */
export function sumType(size: number) {
  // `size` can be 0 in split-screen mode, and Android throws unless `fontSize` is positive.
  const fontSize = Math.max(1, size);
  return { fontSize, lineHeight: Math.floor(fontSize * LINE) };
}

interface Props {
  question: Shown;
  fontSize: number;
  tone?: Tone;
  /** Stands under the rule, in line with the units. */
  children?: ReactNode;
  testID?: string;
}

/** A column, right-aligned with minus signs only above a rule; or a product or division on a line. */
export function Sum({ question, fontSize, tone = 'text', children, testID }: Props) {
  const borderColor = toneColor(useTheme(), tone);
  const column = isColumn(question);
  const inset = { paddingHorizontal: fontSize * 0.3 };
  const rule = {
    borderColor,
    borderBottomWidth: fontSize < 32 ? 2 : 3,
    paddingBottom: fontSize * 0.12,
  };
  return (
    <View style={styles.sum}>
      <View
        accessible
        role="img"
        aria-label={formatSum(question)}
        testID={testID}
        style={[inset, column && rule]}
      >
        <Text
          tone={tone}
          align={column ? 'right' : 'center'}
          bold
          tabular
          allowFontScaling={false}
          style={sumType(fontSize)}
        >
          {linesOf(question).join('\n')}
        </Text>
      </View>
      {!!children && (
        <View style={[inset, column ? styles.underUnits : styles.underLine]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { alignSelf: 'center' },
  underUnits: { alignItems: 'flex-end' },
  underLine: { alignItems: 'center' },
});
