import { StyleSheet } from 'react-native';

import type { Hue } from '../config/tokens';
import { Card } from './Card';
import { IconWell, type IconName } from './Icon';
import { Grid } from './layout/Grid';
import { Row } from './layout/Stack';
import { Text } from './Text';

export interface Fact {
  icon: IconName;
  hue: Hue;
  label: string;
  value: string;
}

export function FactCards({ facts }: { facts: Fact[] }) {
  return (
    <Grid minWidth={140} gap="sm" balanced>
      {facts.map(({ icon, hue, label, value }) => (
        <Card key={label} gap="sm" style={styles.card}>
          <Row>
            <IconWell icon={icon} hue={hue} size={28} />
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
          </Row>
          <Text variant="strong" selectable>
            {value}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
