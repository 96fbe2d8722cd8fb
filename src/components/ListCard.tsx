import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, type Hue } from '../config/tokens';
import { Card } from './Card';
import { Chip, type ChipProps } from './Chip';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout/Stack';
import { ProgressBar } from './ProgressBar';
import { Text, type Tone } from './Text';
import { themedStyles } from './theme/themedStyles';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

export interface Detail {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** Small icon-and-text facts that wrap. */
export function Details({ details }: { details: Detail[] }) {
  return (
    <View style={useStyles().details}>
      {details.map(({ icon, text, tone = 'secondary' }) => (
        <Row key={icon + text} gap="xs" shrink>
          <Icon name={icon} size={14} tone={tone} />
          <Text variant="small" tone={tone}>
            {text}
          </Text>
        </Row>
      ))}
    </View>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** Colours the left edge and the bar. */
  hue?: Hue;
  chip?: ChipProps;
  details?: Detail[];
  /** From 0 to 1. Give the figure in `details` or `progressText` too. */
  progress?: number;
  progressText?: string;
  /** `leading`, `trailing` and `children` are pressed with the card, so they hold no controls. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
  /** Controls of their own, at the right and across the foot. */
  actions?: ReactNode;
  footer?: ReactNode;
  highlighted?: boolean;
  onPress?: () => void;
  label?: string;
  testID?: string;
}

export function ListCard({
  title,
  subtitle,
  hue,
  chip,
  details,
  progress,
  progressText,
  leading,
  trailing,
  children,
  actions,
  footer,
  highlighted,
  onPress,
  label,
  testID,
}: Props) {
  const styles = useStyles();
  const { hues } = useTheme();
  const body = (
    <>
      {leading}
      <Stack gap="xs" grow style={!leading && styles.alignTop}>
        <Row align="flex-start">
          <Text variant="strong" grow>
            {title}
          </Text>
          {chip && (
            <View style={styles.chip}>
              <Chip {...chip} />
            </View>
          )}
        </Row>
        {!!subtitle && (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        )}
        {details && <Details details={details} />}
        {progress !== undefined && (
          <Row style={styles.bar}>
            <Stack grow>
              <ProgressBar value={progress} hue={hue} />
            </Stack>
            {!!progressText && (
              <Text variant="small" bold tabular>
                {progressText}
              </Text>
            )}
          </Row>
        )}
        {children}
      </Stack>
      {trailing ?? (onPress && !chip && !actions && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return (
    <Card
      testID={testID}
      style={[styles.card, hue && styles.edged, highlighted && styles.highlighted]}
    >
      {hue && (
        <View style={styles.edgeClip}>
          <View style={[styles.edge, { backgroundColor: hues[hue].solid }]} />
        </View>
      )}
      <View style={styles.top}>
        {onPress ? (
          <Touchable aria-label={label} onPress={() => onPress()} style={styles.body}>
            {body}
          </Touchable>
        ) : (
          <View accessible role="group" aria-label={label} style={styles.body}>
            {body}
          </View>
        )}
        {!!actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, hues }) => ({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  edged: { paddingLeft: space.xs },
  highlighted: { borderColor: colors.link, backgroundColor: hues.blue.wash },
  // Clipping the whole card would cut off the focus ring too.
  edgeClip: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    left: -1,
    width: 2 * radius.card,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  edge: { flex: 1, width: space.xs },
  top: { flexGrow: 1, flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  // Cards in one grid row stretch to the same height, and their titles must line up.
  alignTop: { alignSelf: 'flex-start' },
  chip: { maxWidth: '50%' },
  bar: { marginVertical: space.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
}));
