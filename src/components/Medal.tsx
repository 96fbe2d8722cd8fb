import { StyleSheet, View } from 'react-native';

import { radius, space } from '../config/tokens';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

/** A rank on a disc, which is gold, silver or bronze for the first three. */
export function Medal({ rank }: { rank: number }) {
  const { colors } = useTheme();
  const metal = [colors.accent, colors.silver, colors.bronze][rank - 1];
  return (
    <View
      accessible
      role="img"
      aria-label={`Rank ${rank}`}
      style={[styles.disc, { backgroundColor: metal }]}
    >
      <Text
        variant="small"
        tone={metal ? 'onAccent' : 'secondary'}
        bold
        tabular
        maxFontSizeMultiplier={1.4}
      >
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
