import { StyleSheet, View } from 'react-native';

import { NavyCard } from '../../components/Card';
import { Row } from '../../components/layout/Stack';
import { useWidth } from '../../components/layout/useWidth';
import { Soroban } from '../../components/soroban/Soroban';
import { Text } from '../../components/Text';
import { brandColors, radius, space, typeScale } from '../../config/tokens';
import { formatSigned, formatSum } from '../../domain/format';
import type { Question } from '../../domain/model/question';
import type { Playhead } from './usePlayhead';

// In units of the column's font size.
const LINE = 1.25;
const FIGURE_WIDTH = 0.66;

const COLUMN_SHARE = 0.24;
const LARGEST_FONT = 40;

interface Props {
  question: Question;
  rods: number;
  playhead: Playhead;
  height: number;
}

/** The column, with the row being worked picked out, beside the soroban. */
export function ReplayStage({ question, rods, playhead: { step, atEnd }, height }: Props) {
  const { width, onLayout } = useWidth();
  const { operands, answer } = question;
  const figures = 1 + Math.max(...[...operands, answer].map((line) => formatSigned(line).length));
  const fitting = Math.min(
    LARGEST_FONT,
    height / ((operands.length + 1.5) * LINE),
    (width * COLUMN_SHARE) / (figures * FIGURE_WIDTH),
  );
  const fontSize = Math.max(typeScale.caption.fontSize, Math.floor(fitting));
  const columnWidth = Math.ceil(figures * FIGURE_WIDTH * fontSize);

  return (
    <NavyCard style={styles.stage}>
      <Row justify="space-evenly" onLayout={onLayout}>
        <View accessible role="img" aria-label={formatSum(question)} style={{ width: columnWidth }}>
          {operands.map((operand, row) => (
            <Line key={row} text={formatSigned(operand)} size={fontSize} lit={row === step?.row} />
          ))}
          <View style={styles.rule} />
          <Line text={atEnd ? String(answer) : '?'} size={fontSize} />
        </View>
        <Soroban
          rods={rods}
          value={step?.after ?? 0}
          earlier={step?.before ?? 0}
          litRod={step?.rod}
          box={{ width: width - columnWidth - space.sm, height }}
        />
      </Row>
    </NavyCard>
  );
}

function Line({ text, size, lit }: { text: string; size: number; lit?: boolean }) {
  return (
    <View style={[{ paddingRight: size * 0.3 }, lit && styles.lit]}>
      <Text
        tone={lit ? 'onAccent' : 'onBrand'}
        align="right"
        bold
        tabular
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: Math.floor(size * LINE) }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { padding: space.md },
  lit: { borderRadius: radius.chip, backgroundColor: brandColors.accent },
  rule: { height: 2, marginVertical: 3, backgroundColor: brandColors.onBrand },
});
