import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, space } from '../../config/tokens';
import { IconWell } from '../Icon';
import { noticeLooks, type NoticeKind } from '../Notice';
import { Rise } from '../Rise';
import { Text } from '../Text';
import { themedStyles } from '../theme/themedStyles';
import { useAnnouncement } from '../useAnnouncement';

type ShowToast = (message: string, kind?: NoticeKind) => void;

const Toaster = createContext<ShowToast | null>(null);

const readingTime = (message: string) => 2500 + 50 * message.length;

/** Shows one short message at a time, at the top, where it covers no keypad, tab or keyboard. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: NoticeKind } | null>(null);
  const show = useCallback<ShowToast>((message, kind = 'good') => setToast({ message, kind }), []);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), readingTime(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Toaster value={show}>
      {children}
      <View role="status" style={[styles.shelf, { top: top + space.sm }]}>
        {toast && (
          <Rise key={toast.message} from={-24} style={styles.toast}>
            <IconWell {...noticeLooks[toast.kind]} size={32} />
            <Text variant="strong">{toast.message}</Text>
          </Rise>
        )}
      </View>
    </Toaster>
  );
}

export function useToast(): ShowToast {
  const show = useContext(Toaster);
  if (!show) throw new Error('useToast needs a ToastProvider above it.');
  return show;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  shelf: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.dialog,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.band,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
