import { useState } from 'react';

import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DayCell, DayCells } from '../../../components/DayCells';
import { Row } from '../../../components/layout/Stack';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { addDays, monthOf, weekdayOf } from '../../../domain/calendar';
import { formatMonth, formatWeekday, plural } from '../../../domain/format';
import type { DayKey } from '../../../domain/model/time';
import { wholeNumbers } from '../../../domain/questions/numbers';
import { bonusPoints } from '../../../domain/scoring/points';
import { currentStreak, DAYS_FOR_BONUS } from '../../../domain/scoring/streak';

const LONGEST_MONTH = 31;

function encouragement(streak: number, doneToday: boolean): string {
  if (!doneToday) return `Finish a drill today to ${streak > 0 ? 'keep it going' : 'start one'}`;
  const left = DAYS_FOR_BONUS - (streak % DAYS_FOR_BONUS);
  return `${plural(left, 'more day')} for ${bonusPoints.streak} bonus points`;
}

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
      hint={encouragement(streak, activeDays.includes(today))}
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
          {days.map((day, offset) => {
            const active = activeDays.includes(day);
            return (
              <DayCell
                key={day}
                text={String(offset + 1)}
                label={`${formatWeekday(day)}${active ? ', practised' : ''}`}
                current={day === today}
                {...(active && { hue: 'orange', icon: 'flame' })}
              />
            );
          })}
        </DayCells>
      </Card>
    </Section>
  );
}
