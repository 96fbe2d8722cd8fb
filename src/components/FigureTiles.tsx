import { StyleSheet, View } from 'react-native';

import { radius, space, type Hue } from '../config/tokens';
import { Grid } from './layout/Grid';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';

interface Figure {
  label: string;
  value: string;
  hue: Hue;
  hint?: string;
}

export function FigureTiles({ figures }: { figures: Figure[] }) {
  const { hues } = useTheme();
  const short = figures.every(({ label, value }) => label.length <= 8 && value.length <= 6);
  return (
    <Grid minWidth={short ? 98 : 136} gap="sm" balanced>
      {figures.map(({ label, value, hue, hint }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}${hint ? `, ${hint}` : ''}`}
          style={[styles.tile, { backgroundColor: hues[hue].wash }]}
        >
          <Text variant="label" tone="secondary" align="center">
            {label}
          </Text>
          <Text variant="figure" tone={hue} align="center" tabular>
            {value}
          </Text>
          {!!hint && (
            <Text variant="small" tone="secondary" align="center">
              {hint}
            </Text>
          )}
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
  },
});
