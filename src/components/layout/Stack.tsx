import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type Gap } from '../../config/tokens';

interface Props extends ViewProps {
  gap?: Gap | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the rest of its parent. */
  grow?: boolean;
  /** Gives way when its row is too narrow. */
  shrink?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, shrink, style, ...rest }: Props) {
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[flow, grow && styles.grow, shrink && styles.shrink, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }) {
  return (
    <Stack gap={gap} align={align} {...rest} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
