import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { space } from '../../config/tokens';
import { withPlayed } from '../../domain/drill/moves';
import { isTest } from '../../domain/drill/run';
import type { Question } from '../../domain/model/question';
import { useAppDispatch } from '../../store/hooks';
import { updateRun } from '../../store/slices/drill';
import { AnswerBox, answerPlaces } from './AnswerBox';
import { SeriesFace } from './series/SeriesFace';
import { useSeries, type Played } from './series/useSeries';
import { useRun } from './useRun';
import type { Size } from './useSize';

interface Props {
  question: Question;
  presentation: Played;
  room: Size;
  covered: boolean;
}

/** A flash or dictation sum. A test plays it once; practice plays it as often as asked. */
export function PlayedQuestion({ question, presentation, room, covered }: Props) {
  const { index, operands } = question;
  const dispatch = useAppDispatch();
  const once = useRun(isTest);
  const { replay, ...series } = useSeries(operands, presentation, {
    spent: useRun((run) => run.played.includes(index)),
    held: covered,
    onSpent: (spent) => dispatch(updateRun((run) => withPlayed(run, index, spent))),
  });
  const over = series.phase === 'over';
  const answerSize = Math.round(Math.min(56, room.width / 9, Math.max(24, room.height / 8)));
  const faceRoom = { width: room.width, height: room.height - answerSize * 1.5 };

  return (
    <>
      <View style={[styles.face, faceRoom]}>
        <SeriesFace {...series} operands={operands} style={presentation.style} room={faceRoom} />
        {over && once && <Text tone="secondary">In a test, each sum plays once.</Text>}
        {((over && !once) || series.phase === 'broken') && (
          <Button variant="secondary" icon="refresh" label="Play again" compact onPress={replay} />
        )}
      </View>
      <AnswerBox
        places={Math.max(4, answerPlaces(question))}
        fontSize={answerSize}
        align="center"
      />
    </>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', gap: space.md },
});
