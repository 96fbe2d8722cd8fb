import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../config/tokens';
import { Button, type Action } from './Button';
import { Row, Stack } from './layout/Stack';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  action?: Action;
  /** Something other than a button at the right, such as a chip. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A heading, and what belongs under it. */
export function Section({ title, hint, action, trailing, children }: Props) {
  return (
    <Stack>
      <Row>
        <Stack gap="none" grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {!!hint && (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          )}
        </Stack>
        {trailing}
        {action && (
          <View style={styles.action}>
            <Button variant="quiet" compact {...action} />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The button keeps its full target without making this heading taller than others.
  action: { marginVertical: -11, marginRight: -space.md },
});
