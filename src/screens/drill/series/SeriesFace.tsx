import { StyleSheet, View } from 'react-native';

import { IconWell } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { sumType } from '../../../components/Sum';
import { Text } from '../../../components/Text';
import { formatSigned, plural } from '../../../domain/format';
import type { Size } from '../useSize';
import type { Played, SeriesState } from './useSeries';

/** The largest size at which the longest of these numbers fits. */
export function hugeFontSize(numbers: number[], { width, height }: Size) {
  const longest = Math.max(...numbers.map((value) => formatSigned(value).length));
  return Math.floor(Math.min(height * 0.8, width / (0.72 * longest)));
}

export function HugeText({ size, ...rest }: Parameters<typeof Text>[0] & { size: number }) {
  return (
    <Text align="center" bold tabular allowFontScaling={false} style={sumType(size)} {...rest} />
  );
}

interface Props extends SeriesState {
  operands: number[];
  style: Played['style'];
  room: Size;
}

/** What is seen of a flash or a dictation at one moment. */
export function SeriesFace({ phase, row, operands, style, room }: Props) {
  const wordSize = Math.round(Math.max(18, Math.min(room.width / 13, room.height / 6)));
  const shown = row === null ? undefined : operands[row];

  if (phase === 'playing' && style === 'flash') {
    return (
      <HugeText testID="flash" size={hugeFontSize(operands, room)}>
        {shown === undefined ? '' : formatSigned(shown)}
      </HugeText>
    );
  }
  if (phase === 'broken') {
    return <Notice kind="warning" message="The voice stopped before the end of this sum." />;
  }
  if (phase === 'over') return <HugeText size={wordSize}>What is the total?</HugeText>;
  return (
    <View style={styles.cue}>
      <IconWell
        icon={style === 'flash' ? 'eye' : phase === 'ready' ? 'ear' : 'volume-high'}
        hue={phase === 'ready' ? 'amber' : 'blue'}
        size={wordSize * 2.4}
      />
      <HugeText size={wordSize}>{phase === 'ready' ? 'Get ready' : 'Listen'}</HugeText>
      <Text tone="secondary">{plural(operands.length, 'number')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ cue: { alignItems: 'center', gap: 4 } });
