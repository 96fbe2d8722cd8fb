import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../config/tokens';
import { Stack } from './Stack';
import { useColumns } from './useColumns';

interface Props {
  left: ReactNode;
  right: ReactNode;
  /** The left pane's width over the right's. */
  ratio?: number;
}

/** Two panes side by side where they fit, else one above the other. Rotation keeps their state. */
export function Columns({ left, right, ratio = 1 }: Props) {
  const { columns, onLayout } = useColumns({ minWidth: 320, gap: space.xl, most: 2 });
  const beside = columns === 2;
  return (
    <Stack gap={beside ? 'xl' : 'lg'} onLayout={onLayout} style={beside && styles.beside}>
      <Stack gap="lg" style={beside && { flex: ratio }}>
        {left}
      </Stack>
      <Stack gap="lg" grow={beside}>
        {right}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' } });
