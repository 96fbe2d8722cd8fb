import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FilterPills } from '../../../components/forms/FilterPills';
import { Grid } from '../../../components/layout/Grid';
import { rangeFor, type RangeChoice } from '../../../domain/figures/rangeChoice';
import { localDay, localDayStart } from '../../../domain/format';
import type { DayKey } from '../../../domain/model/time';

const options = [
  { value: 'week', label: 'This week' },
  { value: 28, label: '4 weeks' },
  { value: 84, label: '12 weeks' },
  { value: 365, label: 'Year' },
  { value: 'dates', label: 'Pick dates', icon: 'calendar-outline' },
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
      <FilterPills<'week' | 'dates' | number>
        label="Date range"
        options={options}
        value={picking ? 'dates' : value}
        onChange={(chosen) => onChange(chosen === 'dates' ? rangeFor(value, today) : chosen)}
      />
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
