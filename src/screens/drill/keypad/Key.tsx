import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme/themedStyles';
import { motion, radius } from '../../../config/tokens';
import type { PadKey } from './keys';
import { activatedBy } from './usePadTouches';

export const KEY_GAP = 6;

interface Props {
  value: PadKey;
  label: string;
  height: number;
  held: boolean;
  onKey: (key: PadKey) => void;
}

export const Key = memo(function Key({ value, label, height, held, onKey }: Props) {
  const styles = useStyles();
  const kind = typeof value === 'number' ? 'digit' : value;
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      {...activatedBy(() => onKey(value))}
      style={[
        styles.key,
        styles[kind],
        { height },
        held && styles[kind === 'next' ? 'faded' : 'lit'],
      ]}
    >
      <KeyLabel value={value} label={label} />
    </View>
  );
});

/** Memoized, so that a change of `held` re-renders only the key's background. */
const KeyLabel = memo(function KeyLabel({ value, label }: Pick<Props, 'value' | 'label'>) {
  if (value === 'erase') return <Icon name="backspace-outline" size={28} tone="text" />;
  return (
    <Text
      variant={value === 'next' ? 'title' : 'display'}
      tone={value === 'next' ? 'onBrand' : 'text'}
      bold
      maxFontSizeMultiplier={1.3}
    >
      {label}
    </Text>
  );
});

const useStyles = themedStyles(({ colors, hues }) => ({
  key: {
    flex: 1,
    margin: KEY_GAP / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.border,
    cursor: 'pointer',
  },
  digit: { backgroundColor: colors.card },
  erase: { backgroundColor: hues.neutral.wash },
  next: { backgroundColor: colors.action, borderColor: colors.action },
  lit: { backgroundColor: hues.blue.wash, borderColor: colors.link },
  faded: { opacity: motion.pressedOpacity },
}));
