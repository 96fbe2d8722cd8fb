import { View } from 'react-native';

import { sumType } from '../../components/Sum';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme/themedStyles';
import { radius } from '../../config/tokens';
import { typedAnswer } from '../../domain/drill/moves';
import type { Sum } from '../../domain/model/question';
import { digitCount, sumOf } from '../../domain/questions/numbers';
import { useRun } from './useRun';

// In units of the font size.
const DIGIT_WIDTH = 0.7;
export const ANSWER_INSET = 0.3;

const BORDER = 2;

/** Room for the longest answer that a sum of this shape could have, which gives nothing away. */
export function answerPlaces({ operator, operands }: Sum): number {
  const lengths = operands.map(digitCount);
  if (operator === 'multiply') return sumOf(lengths);
  return digitCount((10 ** Math.max(...lengths) - 1) * operands.length);
}

interface Props {
  places: number;
  fontSize: number;
  align: 'right' | 'center';
}

/** The digits typed so far. The box keeps its size, and too many digits shrink to fit it. */
export function AnswerBox({ places, fontSize, align }: Props) {
  const styles = useStyles();
  const typed = String(useRun(typedAnswer) ?? '');
  const size = {
    width: fontSize * (places * DIGIT_WIDTH + 2 * ANSWER_INSET),
    height: sumType(fontSize).lineHeight + 4 * BORDER,
    paddingHorizontal: fontSize * ANSWER_INSET - BORDER,
  };
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`Your answer: ${typed || 'empty'}`}
      style={[styles.box, size]}
    >
      <Text
        testID="answer"
        tone="blue"
        align={align}
        bold
        tabular
        allowFontScaling={false}
        style={sumType(fontSize * Math.min(1, places / typed.length))}
      >
        {typed}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ hues }) => ({
  box: {
    justifyContent: 'center',
    borderRadius: radius.well,
    borderWidth: BORDER,
    borderColor: hues.blue.solid,
    backgroundColor: hues.blue.wash,
  },
}));
