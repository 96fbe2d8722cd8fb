import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '../../config/tokens';

/** Centres content at a readable width, clear of the window's edges and of a notch at the side. */
export function Gutter({ narrow, style, ...rest }: ViewProps & { narrow?: boolean }) {
  const { left, right } = useSafeAreaInsets();
  const bounds = {
    maxWidth: (narrow ? sizes.form : sizes.page) + left + right,
    paddingLeft: space.lg + left,
    paddingRight: space.lg + right,
  };
  return <View {...rest} style={[styles.centred, bounds, style]} />;
}

const styles = StyleSheet.create({ centred: { width: '100%', alignSelf: 'center' } });
