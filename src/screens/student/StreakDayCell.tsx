import { DayCell } from '../../components/DayCells';
import { formatWeekday } from '../../domain/format';
import type { DayKey } from '../../domain/model/time';

interface Props {
  day: DayKey;
  activeDays: DayKey[];
  today: DayKey;
}

/** A calendar cell, with a flame icon if `day` is in `activeDays`. */
export function StreakDayCell({ day, activeDays, today }: Props) {
  const isActive = activeDays.includes(day);
  const dayOfMonth = Number(day.slice(-2));
  return (
    <DayCell
      text={String(dayOfMonth)}
      label={`${formatWeekday(day)}${isActive ? ', practised' : ''}`}
      current={day === today}
      hue={isActive ? 'orange' : undefined}
      icon={isActive ? 'flame' : undefined}
    />
  );
}
