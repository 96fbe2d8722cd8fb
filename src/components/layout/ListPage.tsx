import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../config/tokens';
import { LoadState, shownData, type Loading } from '../Loadable';
import { Band } from './Band';
import { Frame } from './Frame';
import { Gutter } from './Gutter';
import type { PageProps } from './Page';
import { scrollManners, useRefreshControl } from './scrolling';
import { columnShare, inRows, useColumns } from './useColumns';

interface Props<T> extends PageProps {
  items: readonly T[] | undefined;
  keyOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactNode;
  /** Where the items come from. Its loading, offline and error states are drawn in their place. */
  source?: Loading<unknown>;
  empty?: ReactNode;
  /** Scrolls after the last row. */
  after?: ReactNode;
  maxColumns?: number;
  onEndReached?: () => void;
  listRef?: Ref<FlatList<T[]>>;
}

/** A page that ends in a long list, of which only the rows near the window are drawn. */
export function ListPage<T>({
  items,
  keyOf,
  renderItem,
  source,
  empty,
  after,
  maxColumns = 3,
  onEndReached,
  listRef,
  children,
  footer,
  onRefresh,
  refreshing,
  ...band
}: Props<T>) {
  const { narrow } = band;
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl({ onRefresh, refreshing });
  const { columns, onLayout } = useColumns({ minWidth: 340, most: narrow ? 1 : maxColumns });
  const shown = source && shownData(source) === undefined ? undefined : items;
  const hasLead =
    !!children || (source && (!shown || source.status === 'offline' || source.status === 'failed'));

  return (
    <Frame footer={footer} narrow={narrow}>
      {/* Rows are made here because changing `numColumns` remounts the list and its search field. */}
      <FlatList
        ref={listRef}
        data={inRows(shown ?? [], columns)}
        keyExtractor={(row) => row.map(keyOf).join()}
        renderItem={({ item: row, index }) => (
          <Gutter narrow={narrow}>
            <View style={styles.row}>
              {row.map((item, column) => (
                <View key={keyOf(item)} style={[styles.cell, { width: columnShare(columns) }]}>
                  {renderItem(item, index * columns + column)}
                </View>
              ))}
            </View>
          </Gutter>
        )}
        ListHeaderComponent={
          <View>
            <Band {...band} />
            <Gutter narrow={narrow} style={[styles.lead, hasLead && styles.filled]}>
              {children}
              {source && <LoadState source={source} />}
            </Gutter>
          </View>
        }
        ListFooterComponent={
          <Gutter
            narrow={narrow}
            style={[styles.after, { paddingBottom: (footer ? 0 : bottom) + space.lg }]}
          >
            {shown?.length === 0 && empty}
            {after}
          </Gutter>
        }
        onLayout={onLayout}
        onEndReached={onEndReached}
        refreshControl={refreshControl}
        initialNumToRender={12}
        windowSize={9}
        // Android would detach the header, and with it a focused field, as it leaves the window.
        removeClippedSubviews={false}
        {...scrollManners}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.md, paddingBottom: space.md },
  filled: { paddingTop: space.lg, paddingBottom: space.sm },
  row: { flexDirection: 'row', marginHorizontal: -space.xs },
  cell: { padding: space.xs },
  after: { gap: space.lg, paddingTop: space.md },
});
