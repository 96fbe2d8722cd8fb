import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Page } from '../../../components/layout/Page';
import { Row } from '../../../components/layout/Stack';
import { formatSum } from '../../../domain/format';
import type { Question } from '../../../domain/model/question';
import { HardwareKeys } from '../../drill/keypad/HardwareKeys';
import { hugeFontSize, HugeText, SeriesFace } from '../../drill/series/SeriesFace';
import { useSeries, type Played } from '../../drill/series/useSeries';
import { useSize } from '../../drill/useSize';

interface Props {
  questions: Question[];
  presentation: Played;
  onEnd(): void;
}

export function RoomRound({ questions, presentation, onEnd }: Props) {
  const [index, setIndex] = useState(0);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const question = questions[index];
  const last = index === questions.length - 1;

  return (
    <Page fixed title={`Sum ${index + 1} of ${questions.length}`} onBack={onEnd} closeLabel="Stop">
      {question && (
        <RoomSum
          key={index}
          question={question}
          presentation={presentation}
          nextLabel={last ? 'Finish' : 'Next sum'}
          onNext={last ? onEnd : () => setIndex(index + 1)}
        />
      )}
    </Page>
  );
}

interface SumProps extends Pick<Props, 'presentation'> {
  question: Question;
  nextLabel: string;
  onNext(): void;
}

function RoomSum({ question, presentation, nextLabel, onNext }: SumProps) {
  const { operands, answer } = question;
  const { size, onLayout } = useSize();
  const { replay, ...series } = useSeries(operands, presentation);
  const [revealed, setRevealed] = useState(false);
  const playing = series.phase === 'ready' || series.phase === 'playing';

  function advance() {
    if (revealed) onNext();
    else if (!playing) setRevealed(true);
  }

  function playAgain() {
    setRevealed(false);
    replay();
  }

  return (
    <>
      {/* The whole board takes the tap. Keyboards and screen readers use the button below it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={advance}
        onLayout={onLayout}
        style={styles.board}
      >
        {revealed ? (
          <>
            <HugeText
              tone="secondary"
              size={Math.round(Math.max(18, Math.min(size.width / 24, size.height / 12)))}
            >
              {formatSum(question)} =
            </HugeText>
            <HugeText
              testID="revealed"
              tone="good"
              size={hugeFontSize([answer], { ...size, height: size.height * 0.75 })}
            >
              {answer}
            </HugeText>
          </>
        ) : (
          <SeriesFace {...series} operands={operands} style={presentation.style} room={size} />
        )}
      </Pressable>
      <Row>
        <Button
          variant="secondary"
          icon="refresh"
          label="Play again"
          disabled={playing}
          onPress={playAgain}
          grow
        />
        <Button
          icon={revealed ? 'arrow-forward' : 'eye'}
          label={revealed ? nextLabel : 'Show answer'}
          disabled={playing}
          onPress={advance}
          grow
        />
      </Row>
      <HardwareKeys onKey={(key) => (key === 'next' || key === 'skip') && advance()} />
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
});
