import { StyleSheet, View } from 'react-native';

import { typeScale } from '../../config/tokens';
import { Card } from '../Card';
import { Deferred } from '../Deferred';
import { EmptyState } from '../EmptyState';
import { Row, Stack } from '../layout/Stack';
import { useWidth } from '../layout/useWidth';
import { createLazyModuleHook } from '../lazyModule';
import { Text } from '../Text';
import type { Plot } from './plot';

const useDrawingModule = createLazyModuleHook(() => import('./Drawing'));

/** Shows `summary` as text if the chart library fails to load, as it does in an offline browser. */
function LazyDrawing(plot: Plot) {
  const { loadedModule, hasFailed } = useDrawingModule();
  if (loadedModule) return <loadedModule.Drawing {...plot} />;
  if (!hasFailed) return null;
  return (
    <Text variant="small" tone="secondary">
      {plot.summary}
    </Text>
  );
}

interface Props
  extends Pick<Plot, 'points' | 'format' | 'max'>, Partial<Pick<Plot, 'kind' | 'hue' | 'height'>> {
  title: string;
  hint?: string;
  /** The headline beside the title. */
  figure?: string;
  emptyHint?: string;
}

/** A trend line or bars, in a titled card. */
export function Chart({
  title,
  hint,
  figure,
  emptyHint,
  kind = 'line',
  hue = 'blue',
  height = 180,
  points,
  format,
  max,
}: Props) {
  const { width, onLayout } = useWidth();
  const figures = points.flatMap(({ label, value }) =>
    value === null ? [] : `${label}: ${format(value)}`,
  );
  const summary = `${title}. ${figures.join(', ')}.`;
  return (
    <Card gap="sm">
      <Row style={styles.head}>
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {!!hint && (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          )}
        </Stack>
        {!!figure && (
          <Text variant="figure" tone={hue} tabular>
            {figure}
          </Text>
        )}
      </Row>
      <View onLayout={onLayout} style={[styles.plot, { minHeight: height }]}>
        {figures.length === 0 ? (
          <EmptyState
            compact
            icon="analytics-outline"
            hue="neutral"
            title="Nothing to chart yet"
            hint={emptyHint}
          />
        ) : (
          <Deferred>
            <LazyDrawing {...{ kind, points, format, hue, max, width, height, summary }} />
          </Deferred>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: typeScale.figure.lineHeight },
  plot: { justifyContent: 'center', overflow: 'hidden' },
});
