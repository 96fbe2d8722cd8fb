import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radius, sizes, space } from '../../config/tokens';
import { IconButton } from '../Button';
import { scrollManners } from '../layout/scrolling';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { themedStyles } from '../theme/themedStyles';
import { useLayout } from '../theme/useLayout';
import { Overlay } from './Overlay';

interface Props {
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** Rises from the foot of a phone, and floats in the middle of a tablet. */
export function Sheet({ visible = true, title, subtitle, onClose, children, footer }: Props) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  if (!visible) return null;
  return (
    <Overlay
      label={title}
      onClose={onClose}
      centred={isTablet}
      maxWidth={isTablet ? 540 : sizes.form}
    >
      <View style={[styles.handle, isTablet && styles.unseen]} />
      <Row style={styles.head}>
        <Stack gap="none" grow>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="secondary">
              {subtitle}
            </Text>
          )}
        </Stack>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.body}
        alwaysBounceVertical={false}
        {...scrollManners}
      >
        {children}
      </ScrollView>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  unseen: { opacity: 0 },
  head: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.xs },
  scroll: { flexGrow: 0 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
}));
