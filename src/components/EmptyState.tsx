import { StyleSheet, View } from 'react-native';

import { space, type Hue } from '../config/tokens';
import { Button, type Action } from './Button';
import { IconWell, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  hue?: Hue;
  action?: Action;
  /** For one section of a page. */
  compact?: boolean;
}

export function EmptyState({ icon, title, hint, hue = 'indigo', action, compact }: Props) {
  return (
    <View style={[styles.frame, compact && styles.compact]}>
      <IconWell icon={icon} hue={hue} size={compact ? 48 : 72} />
      <View style={styles.words}>
        <Text variant={compact ? 'strong' : 'title'} align="center">
          {title}
        </Text>
        {!!hint && (
          <Text variant={compact ? 'small' : 'body'} tone="secondary" align="center">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button compact={compact} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  compact: { gap: space.md, paddingVertical: space.lg },
  words: { width: '100%', maxWidth: 360, gap: space.xs },
});
