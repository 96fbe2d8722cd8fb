import { View } from 'react-native';

import { Sum, sumFontSize } from '../../components/Sum';
import { useAnnouncement } from '../../components/useAnnouncement';
import { space } from '../../config/tokens';
import { formatSum } from '../../domain/format';
import type { Question } from '../../domain/model/question';
import { isColumn } from '../../domain/questions/numbers';
import { ANSWER_INSET, AnswerBox, answerPlaces } from './AnswerBox';
import type { Size } from './useSize';

const LARGEST_FONT = 88;
/** The answer's border, padding and distance from the rule. */
const ANSWER_TRIM = 12;

/** The sum with its answer beneath, as large as the best of `rooms` allows. */
export function WrittenQuestion({ question, rooms }: { question: Question; rooms: Size[] }) {
  useAnnouncement(formatSum(question));
  const places = answerPlaces(question);
  const column = isColumn(question.operator);
  const withAnswer = { ...question, operands: [...question.operands, 10 ** places - 1] };
  const fontSize = Math.max(
    ...rooms.map(({ width, height }) =>
      column
        ? sumFontSize(withAnswer, { width, height: height - ANSWER_TRIM }, LARGEST_FONT)
        : sumFontSize(question, { width, height: height / 2 - ANSWER_TRIM }, LARGEST_FONT),
    ),
  );
  const place = {
    marginTop: column ? space.xs : space.md,
    marginHorizontal: -fontSize * ANSWER_INSET,
  };
  return (
    <Sum question={question} fontSize={fontSize} testID="sum">
      <View style={place}>
        <AnswerBox places={places} fontSize={fontSize} align={column ? 'right' : 'center'} />
      </View>
    </Sum>
  );
}
