import { IconButton } from '../../../components/Button';
import { Choice } from '../../../components/forms/Choice';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Grid } from '../../../components/layout/Grid';
import { Row, Stack } from '../../../components/layout/Stack';
import { rangeFor, type RangeChoice } from '../../../domain/figures/rangeChoice';
import { localDay, localDayStart } from '../../../domain/format';
import type { DayKey } from '../../../domain/model/time';

const options = [
  { value: 'week', label: 'Week', spokenLabel: 'This week' },
  { value: 28, label: '4 wks', spokenLabel: '4 weeks' },
  { value: 84, label: '12 wks', spokenLabel: '12 weeks' },
  { value: 365, label: 'Year' },
] as const;

interface Props {
  value: RangeChoice;
  onChange: (choice: RangeChoice) => void;
  today: DayKey;
}

export function RangePicker({ value, onChange, today }: Props) {
  const picking = typeof value === 'object';
  return (
    <>
      <Row gap="none">
        <Stack grow>
          <Choice<'week' | number>
            label="Date range"
            hideLabel
            fill
            options={options}
            value={picking ? undefined : value}
            onChange={onChange}
          />
        </Stack>
        <IconButton
          icon="calendar-outline"
          label="Pick dates"
          onPress={() => onChange(rangeFor(value, today))}
        />
      </Row>
      {picking && (
        <Grid gap="md" balanced>
          <DateTimeField
            label="From"
            mode="date"
            value={localDayStart(value.from)}
            onChange={(at) => onChange({ ...value, from: localDay(at) })}
          />
          <DateTimeField
            label="To"
            mode="date"
            value={localDayStart(value.to)}
            onChange={(at) => onChange({ ...value, to: localDay(at) })}
          />
        </Grid>
      )}
    </>
  );
}
