import { useState } from 'react';

import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DayCells } from '../../../components/DayCells';
import { Row } from '../../../components/layout/Stack';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { addDays, monthOf, weekdayOf } from '../../../domain/calendar';
import { formatMonth, plural } from '../../../domain/format';
import type { DayKey } from '../../../domain/model/time';
import { wholeNumbers } from '../../../domain/questions/numbers';
import { currentStreak } from '../../../domain/scoring/streak';
import { describeStreakGoal } from '../../../domain/scoring/streakGoal';
import { StreakDayCell } from '../StreakDayCell';

const LONGEST_MONTH = 31;

export function StreakCalendar({ activeDays, today }: { activeDays: DayKey[]; today: DayKey }) {
  const [turnedTo, turnTo] = useState<DayKey>();
  const month = monthOf(turnedTo ?? today);
  const first = `${month}-01`;
  const days = wholeNumbers(0, LONGEST_MONTH - 1)
    .map((offset) => addDays(first, offset))
    .filter((day) => monthOf(day) === month);
  const streak = currentStreak(activeDays, today);

  return (
    <Section
      title="Streak"
      hint={describeStreakGoal(activeDays, today)}
      trailing={<Chip label={plural(streak, 'day')} icon="flame" hue="orange" />}
    >
      <Card gap="xs">
        <Row>
          <IconButton
            icon="chevron-back"
            label="Earlier month"
            disabled={month <= monthOf(activeDays[0] ?? today)}
            onPress={() => turnTo(addDays(first, -1))}
          />
          <Text variant="strong" align="center" grow>
            {formatMonth(month)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Later month"
            disabled={month >= monthOf(today)}
            onPress={() => turnTo(addDays(first, LONGEST_MONTH))}
          />
        </Row>
        <DayCells firstWeekday={weekdayOf(first)}>
          {days.map((day) => (
            <StreakDayCell key={day} day={day} activeDays={activeDays} today={today} />
          ))}
        </DayCells>
      </Card>
    </Section>
  );
}
