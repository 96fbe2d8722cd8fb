import { Children, Fragment, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';

import { radius, space, type Hue } from '../config/tokens';
import { Card, Divider } from './Card';
import { Icon, IconWell, type IconName } from './Icon';
import { keyOf } from './layout/keyOf';
import { Stack } from './layout/Stack';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

/** Rows in one card, ruled apart. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      {!!title && (
        <Text variant="label" tone="secondary" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={keyOf(row, index)}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

interface Wording {
  title: string;
  hint?: string;
  icon?: IconName;
  hue?: Hue;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  danger?: boolean;
}

function RowWords({ title, hint, icon, hue, leading, danger }: Wording) {
  return (
    <>
      {leading ?? (icon && <IconWell icon={icon} hue={danger ? 'bad' : hue} size={34} />)}
      <Stack gap="none" grow>
        <Text variant="strong" tone={danger ? 'bad' : 'text'}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )}
      </Stack>
    </>
  );
}

interface GroupRowProps extends Wording {
  value?: string;
  /** May be a control only in a row that has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function GroupRow({ value, trailing, onPress, disabled, ...wording }: GroupRowProps) {
  const body = (
    <>
      <RowWords {...wording} />
      {!!value && (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{body}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {body}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

interface SwitchRowProps extends Wording {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...wording }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.switchRow}>
      {/* The words widen the target for a finger. Keyboards and screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.grow]}
      >
        <RowWords {...wording} />
      </Pressable>
      <View>
        <Switch
          // The native `Switch` ignores `aria-label`.
          accessibilityLabel={wording.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{
            false: colors.outline,
            true: Platform.OS === 'ios' ? colors.action : colors.rod,
          }}
          {...Platform.select({
            android: { thumbColor: value ? colors.action : colors.silver },
            web: { thumbColor: colors.silver, activeThumbColor: colors.action },
          })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  value: { maxWidth: '45%' },
});
