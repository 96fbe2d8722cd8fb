import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Grid } from '../../../components/layout/Grid';
import { Row, Stack } from '../../../components/layout/Stack';
import { ProgressBar } from '../../../components/ProgressBar';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/format';
import { badgeCodes, type BadgeCode } from '../../../domain/model/score';
import type { DayKey } from '../../../domain/model/time';
import type { Progress } from '../../../domain/model/user';
import { badgeDetails, badgeProgress } from '../../../domain/scoring/badges';
import { badgeLooks } from '../../shared/awardLooks';
import { Rosette } from './Rosette';

interface Props {
  progress: Progress;
  today: DayKey;
}

export function BadgeShelf(props: Props) {
  const earned = Object.keys(props.progress.badges).length;
  return (
    <Section title="Badges" hint={`${earned} of ${badgeCodes.length} earned`}>
      <Grid minWidth={150} balanced>
        {badgeCodes.map((code) => (
          <BadgeCard key={code} code={code} {...props} />
        ))}
      </Grid>
    </Section>
  );
}

function BadgeCard({ code, progress, today }: Props & { code: BadgeCode }) {
  const { name, hint } = badgeDetails[code];
  const earnedAt = progress.badges[code];
  const { fraction, label } = badgeProgress(code, progress, today);
  const locked = earnedAt === undefined;
  const state = locked ? label : `Earned ${formatDate(earnedAt)}`;
  return (
    <Card style={styles.fill}>
      <Stack
        accessible
        role="group"
        aria-label={`${name}${locked ? ', locked' : ''}. ${state}. ${hint}`}
        gap="xs"
        align="center"
        style={styles.fill}
      >
        <Rosette {...badgeLooks[code]} locked={locked} />
        <Text variant="strong" align="center">
          {name}
        </Text>
        <Text variant="small" tone="secondary" align="center" style={styles.fill}>
          {hint}
        </Text>
        {locked && <ProgressBar value={fraction} hue={badgeLooks[code].hue} />}
        <Row gap="xs">
          {locked && <Icon name="lock-closed" size={12} />}
          <Text variant="caption" tone={locked ? 'secondary' : 'good'}>
            {state}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
