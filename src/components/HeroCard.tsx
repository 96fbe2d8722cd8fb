import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space } from '../config/tokens';
import { Avatar } from './Avatar';
import { Chip, type ChipProps } from './Chip';
import type { Fact } from './FactCards';
import { IconWell } from './Icon';
import { Grid } from './layout/Grid';
import { Row, Stack } from './layout/Stack';
import { Text } from './Text';
import { themedStyles } from './theme/themedStyles';
import { useLayout } from './theme/useLayout';

interface Props {
  name?: string;
  caption?: string;
  chip?: ChipProps;
  /** Stands at the left in place of the initials: a join code, or a score. */
  lead?: ReactNode;
  facts?: Fact[];
  /** Across the foot of the card. */
  children?: ReactNode;
}

/** The raised card that overhangs a page's band. */
export function HeroCard({ name, caption, chip, lead, facts, children }: Props) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const hasSide = !!lead || !!name;
  const phoneColumnCount = hasSide ? 1 : 2;
  const tabletColumnCount = facts?.length === 3 ? 3 : 2;
  return (
    <View style={styles.card}>
      {(hasSide || facts) && (
        <Row gap={isTablet ? 'xl' : 'md'} justify="center">
          {hasSide && (
            <View style={styles.side}>
              {lead ?? <Avatar name={name ?? ''} size={64} />}
              {!!name && (
                <Text
                  variant="heading"
                  align="center"
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.4}
                  style={styles.line}
                >
                  {name}
                </Text>
              )}
              {chip && <Chip {...chip} />}
              {!!caption && (
                <Text variant="small" tone="secondary" align="center" style={styles.line}>
                  {caption}
                </Text>
              )}
            </View>
          )}
          {hasSide && facts && <View style={styles.hairline} />}
          {facts && (
            <View style={isTablet ? styles.tabletFacts : styles.facts}>
              <Grid
                columns={isTablet ? tabletColumnCount : phoneColumnCount}
                gap={isTablet ? 'lg' : 'sm'}
              >
                {facts.map(({ icon, hue, label, value }) => (
                  <Row key={label} accessible>
                    <IconWell icon={icon} hue={hue} size={isTablet ? 44 : 34} />
                    <Stack gap="none" grow>
                      <Text variant="caption" tone="secondary">
                        {label}
                      </Text>
                      <Text variant={isTablet ? 'title' : 'strong'}>{value}</Text>
                    </Stack>
                  </Row>
                ))}
              </Grid>
            </View>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  side: { flex: 1, maxWidth: 260, alignItems: 'center', gap: 6 },
  line: { alignSelf: 'stretch' },
  hairline: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
  facts: { flex: 1.15 },
  tabletFacts: { flex: 2.6 },
}));
