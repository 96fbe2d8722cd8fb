import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../config/tokens';
import { Band, type BandProps } from './Band';
import { Frame } from './Frame';
import { Gutter } from './Gutter';
import { scrollManners, useRefreshControl, type Refresh } from './scrolling';

export interface PageProps extends BandProps, Refresh {
  children?: ReactNode;
  /** Stays in view, above the keyboard and the home bar. */
  footer?: ReactNode;
}

interface Props extends PageProps {
  /** Fills the window and never scrolls, as a drill does. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A screen: its header, which scrolls with it, and its children, evenly spaced. */
export function Page({
  children,
  footer,
  fixed,
  scrollRef,
  onRefresh,
  refreshing,
  ...band
}: Props) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl({ onRefresh, refreshing });
  const paddingBottom = (footer ? 0 : bottom) + (fixed ? space.sm : space.xl);
  const content = (
    <>
      <Band {...band} />
      <Gutter
        narrow={band.narrow}
        style={[fixed ? styles.fixed : styles.flowing, { paddingBottom }]}
      >
        {children}
      </Gutter>
    </>
  );
  return (
    <Frame footer={footer} narrow={band.narrow}>
      {fixed ? (
        content
      ) : (
        <ScrollView ref={scrollRef} refreshControl={refreshControl} {...scrollManners}>
          {content}
        </ScrollView>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  flowing: { gap: space.lg, paddingTop: space.lg },
  fixed: { flex: 1, gap: space.sm, paddingTop: space.sm },
});
