import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Gap } from '../../config/tokens';
import { keyOf } from './keyOf';
import { columnShare, useColumns } from './useColumns';

interface Props {
  children: ReactNode;
  /** As many columns as fit at this width. The default gives list cards one on a phone. */
  minWidth?: number;
  /** A fixed count instead. */
  columns?: number;
  gap?: Gap;
  /** Evens out the rows and stretches the last one. */
  balanced?: boolean;
}

export function Grid({ children, minWidth = 300, columns, gap = 'sm', balanced }: Props) {
  const cells = Children.toArray(children);
  const fit = useColumns({
    minWidth,
    gap: space[gap],
    balance: balanced ? cells.length : undefined,
  });
  const half = space[gap] / 2;
  const cell = {
    width: columnShare(columns ?? fit.columns),
    padding: half,
    flexGrow: balanced ? 1 : 0,
  };
  return (
    <View onLayout={columns ? undefined : fit.onLayout}>
      <View style={[styles.cells, { margin: -half }]}>
        {cells.map((child, index) => (
          <View key={keyOf(child, index)} style={cell}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cells: { flexDirection: 'row', flexWrap: 'wrap' } });
