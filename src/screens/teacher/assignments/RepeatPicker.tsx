import { IconButton } from '../../../components/Button';
import { Select } from '../../../components/forms/Select';
import { Row } from '../../../components/layout/Stack';
import { formatWeekday, localDay } from '../../../domain/format';
import type { Millis } from '../../../domain/model/time';
import { wholeNumbers } from '../../../domain/questions/numbers';
import { openingDay, type TaskDates } from '../../../domain/tasks/dates';

interface Props {
  dates: TaskDates;
  occurrence: number;
  last: number;
  onPick: (occurrence: number) => void;
  now: Millis;
}

export function RepeatPicker({ dates, occurrence, last, onPick, now }: Props) {
  const options = wholeNumbers(0, last).map((value) => {
    const day = openingDay(dates, value);
    return { value, label: day === localDay(now) ? 'Today' : formatWeekday(day) };
  });
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        label="Earlier repeat"
        disabled={occurrence === 0}
        onPress={() => onPick(occurrence - 1)}
      />
      <Select grow hideLabel label="Day" options={options} value={occurrence} onChange={onPick} />
      <IconButton
        icon="chevron-forward"
        label="Later repeat"
        disabled={occurrence === last}
        onPress={() => onPick(occurrence + 1)}
      />
    </Row>
  );
}
