import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, sizes, type Hue } from '../config/tokens';
import { weekdayNames } from '../domain/format';
import { Icon, type IconName } from './Icon';
import { Grid } from './layout/Grid';
import { Text } from './Text';
import { themedStyles } from './theme/themedStyles';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  /** The cell and its state in words, such as "Question 4, skipped". */
  label: string;
  hue?: Hue;
  /** Tells the state apart without colour. */
  icon?: IconName;
  /** Rings today, or the question on screen. */
  current?: boolean;
  onPress?: () => void;
}

export function DayCell({ text, label, hue, icon, current, onPress }: Props) {
  const styles = useStyles();
  const { hues } = useTheme();
  const tint = hue && { backgroundColor: hues[hue].wash, borderColor: hues[hue].wash };
  const look = [styles.cell, tint, current && styles.current];
  const body = (
    <>
      {!!text && (
        <Text variant="small" tone={hue ?? 'secondary'} bold tabular maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      )}
      {icon && <Icon name={icon} size={text ? 12 : 18} tone={hue} />}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={look}>
      {body}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={look}>
      {body}
    </View>
  );
}

/** Cells that fill rows; with `firstWeekday` (Monday is 0), a calendar of seven columns. */
export function DayCells({
  firstWeekday,
  children,
}: {
  firstWeekday?: number;
  children: ReactNode;
}) {
  if (firstWeekday === undefined)
    return (
      <Grid minWidth={sizes.target} gap="xs">
        {children}
      </Grid>
    );
  return (
    <Grid columns={7} gap="xs">
      {weekdayNames.map((name) => (
        <Text
          key={name}
          aria-hidden
          variant="caption"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
      ))}
      {weekdayNames.slice(0, firstWeekday).map((name) => (
        <View key={name} />
      ))}
      {children}
    </Grid>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.well,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderWidth: 2, borderColor: colors.link },
}));
