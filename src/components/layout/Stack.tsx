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
  const flow = [
    gapStyles[gap],
    align && alignStyles[align],
    justify && { justifyContent: justify },
  ];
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

const gapStyles = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
