import { Fragment } from 'react';
import { View } from 'react-native';

import { radius, space, type Hue } from '../config/tokens';
import { Card } from './Card';
import { IconWell, type IconName } from './Icon';
import { inRows, useColumns } from './layout/useColumns';
import { Text } from './Text';
import { themedStyles } from './theme/themedStyles';

export interface Tile {
  icon: IconName;
  hue: Hue;
  title: string;
  hint?: string;
  onPress: () => void;
}

/** Shortcuts in columns, with an abacus rod between them that carries a bead for each row. */
export function TileGrid({ tiles }: { tiles: Tile[] }) {
  const styles = useStyles();
  const { columns, width, onLayout } = useColumns({
    minWidth: 132,
    most: 4,
    balance: tiles.length,
  });
  const roomy = width / columns >= 210;
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {inRows(tiles, columns).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ icon, hue, title, hint, onPress }, column) => {
            const across = roomy || row.length === 1;
            return (
              <Fragment key={title}>
                {column > 0 && (
                  <View style={styles.between}>
                    <View style={styles.rod} />
                    <View style={styles.bead} />
                  </View>
                )}
                <Card
                  onPress={onPress}
                  gap={across ? 'md' : 'sm'}
                  style={[styles.tile, across && styles.across]}
                >
                  <IconWell icon={icon} hue={hue} />
                  <View style={styles.words}>
                    <Text variant="strong">{title}</Text>
                    {!!hint && (
                      <Text variant="small" tone="secondary">
                        {hint}
                      </Text>
                    )}
                  </View>
                </Card>
              </Fragment>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { marginVertical: -space.xs },
  row: { flexDirection: 'row' },
  tile: { flex: 1, marginVertical: space.xs },
  across: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 },
  between: { width: 22, alignItems: 'center', justifyContent: 'center' },
  rod: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 10,
    width: 2,
    backgroundColor: colors.border,
  },
  bead: { width: 14, height: 9, borderRadius: radius.round, backgroundColor: colors.accent },
}));
