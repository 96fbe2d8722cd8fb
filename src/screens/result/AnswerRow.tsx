import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, IconWell, type IconName } from '../../components/Icon';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import type { Hue } from '../../config/tokens';
import { explainSlip } from '../../domain/abacus/explain';
import { formatPace, formatSum } from '../../domain/format';
import type { Answer } from '../../domain/model/attempt';
import type { Question } from '../../domain/model/question';
import { verdictOf, type Verdict } from '../../domain/scoring/marking';
import type { CommonProps } from '../navigation/routes';

const looks: Record<Verdict, { icon: IconName; hue: Hue; word: string }> = {
  correct: { icon: 'checkmark', hue: 'good', word: 'Right' },
  wrong: { icon: 'close', hue: 'bad', word: 'Not quite' },
  skipped: { icon: 'play-skip-forward', hue: 'warning', word: 'Skipped' },
  unreached: { icon: 'remove', hue: 'neutral', word: 'Not reached' },
};

interface Props {
  question: Question;
  answer: Answer;
  own: boolean;
}

export const AnswerRow = memo(function AnswerRow({ question, answer, own }: Props) {
  const navigation = useNavigation<CommonProps<'Result'>['navigation']>();
  const { given, ms } = answer;
  const verdict = verdictOf(question, answer);
  const { icon, hue, word } = looks[verdict];
  // An answer that the clock cut short may be half typed, which is no slip.
  const unfinished = answer.cutOff && verdict === 'wrong';
  const meant = unfinished ? null : given;
  const slip = explainSlip(question, meant);

  return (
    <Card
      testID="answer-row"
      onPress={() => navigation.navigate('Replay', { question, given: meant })}
      style={styles.row}
    >
      <IconWell icon={icon} hue={hue} size={34} />
      <Stack gap="none" grow>
        <Text variant="caption" tone="secondary">
          Sum {question.index + 1}
          {verdict !== 'unreached' && ` · ${formatPace(ms)}`}
        </Text>
        <Text tabular>
          {formatSum(question)} = <Text variant="heading">{question.answer}</Text>
        </Text>
        <Text variant="small" tone={hue} bold>
          {unfinished ? 'Time ran out' : word}
          {given !== null && ` · ${own ? 'you answered' : 'answered'} ${given}`}
        </Text>
        {slip && (
          <Text variant="small" tone="secondary">
            {slip.words}
          </Text>
        )}
      </Stack>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
});
