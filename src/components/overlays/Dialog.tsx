import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, space } from '../../config/tokens';
import { Button } from '../Button';
import { IconWell, type IconName } from '../Icon';
import { Row, Stack } from '../layout/Stack';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  /** While the action runs, the dialog stays open, so that a failure is seen. */
  busy?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function Dialog({
  visible = true,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  danger,
  busy,
  error,
  children,
}: Props) {
  if (!visible) return null;
  const dismiss = () => {
    if (!busy) onCancel();
  };
  return (
    <Overlay label={title} onClose={dismiss} centred maxWidth={sizes.dialog}>
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.body}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row justify="center">
          <IconWell
            icon={icon ?? (danger ? 'warning' : 'help-circle')}
            hue={danger ? 'bad' : 'blue'}
            size={52}
          />
        </Row>
        <Stack gap="xs">
          <Text variant="title" align="center" role="heading" aria-level={2}>
            {title}
          </Text>
          {!!message && (
            <Text tone="secondary" align="center">
              {message}
            </Text>
          )}
        </Stack>
        {children}
        <Notice kind="error" message={error} />
        <Row wrap>
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} disabled={busy} grow />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            busy={busy}
            grow
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0 }, body: { gap: space.lg, padding: 20 } });
