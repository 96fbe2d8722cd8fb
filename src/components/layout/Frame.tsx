import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../config/tokens';
import { themedStyles } from '../theme/themedStyles';
import { Gutter } from './Gutter';

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  narrow?: boolean;
}

/**
 * What stays put on every screen: a navy strip under the status bar, room for the keyboard, and the
 * footer. Android draws edge to edge and does not resize the window, so it needs the padding too.
 */
export function Frame({ children, footer, narrow }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={styles.frame}
    >
      <StatusBar style="light" />
      <View style={[styles.strip, { height: top }]} />
      {children}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <Gutter narrow={narrow} style={styles.footerContent}>
            {footer}
          </Gutter>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  strip: { backgroundColor: colors.brand },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
