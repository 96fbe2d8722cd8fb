import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { themedStyles } from '../../../components/theme/themedStyles';
import { radius, sizes } from '../../../config/tokens';
import {
  formatDue,
  formatDuration,
  formatWeekday,
  formatWhen,
  localDay,
} from '../../../domain/format';
import { stageOf, type Homework } from '../../../domain/homework/homework';
import { standingReminder } from '../../../domain/homework/reminders';
import type { Millis } from '../../../domain/model/time';
import { describePlan } from '../../../domain/questions/describe';

type CardProps = ComponentProps<typeof ListCard>;
type Details = NonNullable<CardProps['details']>[number][];

const reminderChips = {
  'new-task': { label: 'New', hue: 'good' },
  'due-soon': { label: 'Due soon', hue: 'warning' },
} as const;

interface Props {
  item: Homework;
  now: Millis;
  offline: boolean;
  onPress(): void;
}

export function TaskCard({ item, now, offline, onPress }: Props) {
  const styles = useStyles();
  const { task, ready, outcome } = item;
  const stage = stageOf(item, now);
  const isTest = task.kind === 'test';
  const details: Details = [
    {
      icon: 'timer-outline',
      text: `${isTest ? 'Test' : 'Practice'} · ${formatDuration(task.plan.timeLimitSec)}`,
    },
  ];
  const card = { title: task.title, subtitle: describePlan(task.plan), details };

  if (outcome) {
    details.push({
      icon: 'calendar-outline',
      text: `Set ${formatWeekday(localDay(task.opensAt))}`,
    });
    if (outcome.waiting)
      details.push({ icon: 'cloud-upload-outline', text: 'Waiting to send', tone: 'warning' });
    const score = `${outcome.correct}/${outcome.total}`;
    return (
      <ListCard
        {...card}
        hue="good"
        chip={{ label: score, icon: 'checkmark', hue: 'good' }}
        onPress={onPress}
      />
    );
  }

  details.push({
    icon: 'calendar-outline',
    text:
      stage === 'upcoming' ? `Opens ${formatWhen(task.opensAt, now)}` : formatDue(task.dueAt, now),
    tone: stage === 'overdue' ? 'bad' : undefined,
  });
  if (ready) details.push({ icon: 'cloud-done-outline', text: 'Ready offline', tone: 'good' });
  else if (offline)
    details.push({ icon: 'cloud-offline-outline', text: 'Not on this device', tone: 'warning' });
  if (stage === 'upcoming') return <ListCard {...card} hue="neutral" />;

  const reminder = standingReminder(item, now);
  const hue = isTest ? 'violet' : 'blue';
  return (
    <ListCard
      {...card}
      hue={stage === 'overdue' ? 'bad' : hue}
      chip={reminder ? reminderChips[reminder] : undefined}
      trailing={
        <View style={styles.startIcon}>
          <Icon name="play" tone="onBrand" />
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  startIcon: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    // Centres the triangle optically.
    paddingLeft: 2,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
}));
