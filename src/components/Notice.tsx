import { StyleSheet, View } from 'react-native';

import { radius, sizes, space } from '../config/tokens';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export const noticeLooks = {
  error: { hue: 'bad', icon: 'alert-circle' },
  warning: { hue: 'warning', icon: 'warning' },
  info: { hue: 'blue', icon: 'information-circle' },
  good: { hue: 'good', icon: 'checkmark-circle' },
} as const;

export type NoticeKind = keyof typeof noticeLooks;

interface Props {
  kind?: NoticeKind;
  /** With no message, nothing is drawn. */
  message: string | null | undefined;
  title?: string;
  icon?: IconName;
  action?: Omit<Action, 'icon'>;
  onDismiss?: () => void;
}

export function Notice({ kind = 'info', message, title, icon, action, onDismiss }: Props) {
  const { hue, icon: usualIcon } = noticeLooks[kind];
  const { wash } = useTheme().hues[hue];
  useAnnouncement(kind === 'error' ? message : null);
  if (!message) return null;
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.strip, { backgroundColor: wash }]}
    >
      <Icon name={icon ?? usualIcon} tone={hue} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="strong" tone={hue}>
            {title}
          </Text>
        )}
        <Text tone={hue} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          disabled={action.disabled || action.busy}
          style={styles.control}
        >
          <Text tone={hue} bold align="center" style={[styles.message, styles.link]}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable
          aria-label="Dismiss"
          onPress={() => onDismiss()}
          style={[styles.control, styles.dismiss]}
        >
          <Icon name="close" tone={hue} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.well,
  },
  words: { flex: 1, paddingVertical: 10 },
  message: { fontSize: 14, lineHeight: 19 },
  control: {
    minWidth: sizes.target,
    maxWidth: '35%',
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
  dismiss: { marginLeft: -space.sm, marginRight: -space.md },
});
