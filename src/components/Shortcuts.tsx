import { StyleSheet } from 'react-native';

import { radius, space } from '../config/tokens';
import { IconWell } from './Icon';
import { Grid } from './layout/Grid';
import { Text } from './Text';
import type { Tile } from './TileGrid';
import { Touchable } from './Touchable';

/** A tile grid's shortcuts in less height, for a page whose list should start on the first screen. */
export function Shortcuts({ tiles }: { tiles: Omit<Tile, 'hint'>[] }) {
  return (
    <Grid minWidth={64} gap="xs" balanced>
      {tiles.map(({ icon, hue, title, onPress }) => (
        <Touchable key={title} onPress={() => onPress()} style={styles.shortcut}>
          <IconWell icon={icon} hue={hue} />
          <Text variant="caption" align="center" bold>
            {title}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
