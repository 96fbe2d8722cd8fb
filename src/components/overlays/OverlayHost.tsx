import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const SetParentCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

function NativeModal({ label, onClose, children }: Props) {
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetParentCoveredContext);
  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      // A browser, unlike Android, still exposes a modal that a nested modal covers.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={() => onClose()}
    >
      <SetParentCoveredContext value={setIsCovered}>{children}</SetParentCoveredContext>
    </Modal>
  );
}

/** UIKit dismisses a modal asynchronously, and an unmounted `Modal` emits no `onDismiss`. */
const MODAL_DISMISS_DELAY_MS = 50;

let presentedModalCount = 0;

/** UIKit presents one modal at a time, so a modal that replaces another mounts after a delay. */
function IosModal(props: Props) {
  const [isDeferred, setIsDeferred] = useState(presentedModalCount > 0);

  useEffect(() => {
    if (isDeferred) {
      const timer = setTimeout(() => setIsDeferred(false), MODAL_DISMISS_DELAY_MS);
      return () => clearTimeout(timer);
    }
    presentedModalCount += 1;
    return () => {
      presentedModalCount -= 1;
    };
  }, [isDeferred]);

  if (isDeferred) return null;
  return <NativeModal {...props} />;
}

/** If nested modals unmount together, UIKit dismisses only the inner one, so this uses no `Modal`. */
function IosNestedOverlay({ children }: Props) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** Renders `children` above the window. On iOS, an overlay above another must be its descendant. */
export function OverlayHost(props: Props) {
  const isInsideModal = use(SetParentCoveredContext) !== null;
  if (Platform.OS !== 'ios') return <NativeModal {...props} />;
  return isInsideModal ? <IosNestedOverlay {...props} /> : <IosModal {...props} />;
}
