import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, space } from '../../config/tokens';
import { IconButton } from '../Button';
import { NavyGround } from '../Card';
import { Mark } from '../Mark';
import { Text } from '../Text';
import { themedStyles } from '../theme/themedStyles';
import { useLayout } from '../theme/useLayout';
import { Frame } from './Frame';
import { scrollManners } from './scrolling';
import { Stack } from './Stack';
import { useKeyboardVisible } from './useKeyboardVisible';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  children: ReactNode;
  /** Under the card, for links to the other ways in. */
  below?: ReactNode;
}

const OVERHANG = 48;

/** The frame of the screens before sign-in: the mark over a floating card, or beside it. */
export function EntrancePage({ title, subtitle, onBack, children, below }: Props) {
  const styles = useStyles();
  const { left, bottom } = useSafeAreaInsets();
  const { isWide, height } = useLayout();
  const isKeyboardVisible = useKeyboardVisible();
  // A compact header keeps the fields and the submit button inside a short viewport.
  const isCompact = !isWide && !!onBack && (height < 720 || isKeyboardVisible);
  const markSize = isCompact ? 36 : Math.round(Math.min(132, Math.max(64, height / 9)));
  return (
    <Frame>
      <ScrollView
        contentContainerStyle={[styles.content, isWide && styles.beside]}
        {...scrollManners}
      >
        <NavyGround
          style={[
            styles.brand,
            isWide ? styles.pane : styles.band,
            !isWide && { paddingTop: isCompact ? space.lg : height / 20 },
            isCompact && styles.beside,
          ]}
        >
          <Mark size={markSize} />
          <View>
            <Text variant="display" tone="onBrand" align="center" maxFontSizeMultiplier={1.2}>
              Sumbeam
            </Text>
            {!isCompact && (
              <Text variant="label" tone="accent" align="center">
                Abacus and mental math
              </Text>
            )}
          </View>
          {onBack && (
            <View style={[styles.back, { left: left + space.lg }]}>
              <IconButton variant="glass" icon="arrow-back" label="Back" onPress={onBack} />
            </View>
          )}
        </NavyGround>
        <View
          style={[
            styles.side,
            isWide ? styles.pane : styles.overhang,
            { paddingBottom: bottom + space.lg },
          ]}
        >
          <Stack style={styles.column}>
            <View style={styles.card}>
              <Stack gap="xs">
                <Text variant="figure" align="center" role="heading">
                  {title}
                </Text>
                {!!subtitle && (
                  <Text tone="secondary" align="center">
                    {subtitle}
                  </Text>
                )}
              </Stack>
              {children}
            </View>
            {below}
          </Stack>
        </View>
      </ScrollView>
    </Frame>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  content: { flexGrow: 1 },
  beside: { flexDirection: 'row' },
  brand: { alignItems: 'center', justifyContent: 'center', gap: space.md },
  band: {
    paddingBottom: OVERHANG + 20,
    borderBottomLeftRadius: radius.tallBand,
    borderBottomRightRadius: radius.tallBand,
  },
  pane: { flex: 1, justifyContent: 'center', paddingTop: space.lg },
  back: { position: 'absolute', top: space.md },
  side: { alignItems: 'center', paddingHorizontal: space.lg },
  overhang: { marginTop: -OVERHANG },
  column: { width: '100%', maxWidth: sizes.dialog },
  card: {
    gap: space.lg,
    padding: 20,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
