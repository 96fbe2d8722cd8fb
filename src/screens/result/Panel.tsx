import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Gap } from '../../config/tokens';

interface Props {
  title: string;
  trailing?: ReactNode;
  gap?: Gap;
  testID?: string;
  children: ReactNode;
}

/** A titled card, as tall as its neighbours on a tablet. */
export function Panel({ title, trailing, gap = 'xs', testID, children }: Props) {
  return (
    <Card gap={gap} testID={testID} style={styles.card}>
      <Section title={title} trailing={trailing} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
