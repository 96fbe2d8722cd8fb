import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { radius, space } from '../../config/tokens';
import { useWindowInsets } from '../layout/windowInsets';
import { Rise } from '../Rise';
import { themedStyles } from '../theme/themedStyles';
import { OverlayHost } from './OverlayHost';

interface Props {
  label: string;
  onClose: () => void;
  centred: boolean;
  maxWidth: number;
  children: ReactNode;
}

/** A panel over a dimmed screen. Android's back button, Escape and a tap outside all close it. */
export function Overlay({ label, onClose, centred, maxWidth, children }: Props) {
  const styles = useStyles();
  const { top, right, bottom, left } = useWindowInsets();
  return (
    <OverlayHost label={label} onClose={onClose}>
      {/* Not a Pressable, which a browser would focus ahead of the panel's own controls. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Or a browser would send the tap on to whatever the scrim was covering.
          event.preventDefault();
          onClose();
        }}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.through}
      >
        <View
          style={[
            styles.through,
            centred ? styles.middle : styles.foot,
            { paddingTop: top + space.xl, marginLeft: left, marginRight: right },
          ]}
        >
          <Rise
            from={centred ? 16 : 120}
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { maxWidth },
              centred ? [styles.floating, { marginBottom: bottom }] : { paddingBottom: bottom },
            ]}
          >
            {children}
          </Rise>
        </View>
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  scrim: { backgroundColor: colors.scrim },
  through: { flex: 1, pointerEvents: 'box-none' },
  middle: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  foot: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  floating: { borderRadius: radius.sheet },
}));
