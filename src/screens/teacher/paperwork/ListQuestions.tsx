import { FilterPills } from '../../../components/forms/FilterPills';
import { Select } from '../../../components/forms/Select';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import type { ClassList, ListChoice } from '../../../domain/model/classList';

interface Props {
  list: ClassList;
  onChoose(choice: ListChoice): void;
}

/** Which sheet and which column the names come from: asked if unclear, and always changeable. */
export function ListQuestions({ list, onChoose }: Props) {
  const { sheets, sheet, readings } = list;
  return (
    <>
      {sheets.length > 1 && (
        <>
          <Section title={`This file has names on ${sheets.length} sheets`} />
          <FilterPills
            label="Sheet"
            options={sheets.map(({ name, count }, value) => ({
              value,
              label: `${name} · ${count}`,
            }))}
            value={sheet}
            onChange={(other) => onChoose({ sheet: other })}
          />
        </>
      )}
      {list.unclear ? (
        <Section
          title="Which are the students’ names?"
          hint="This list can be read in more than one way."
        >
          {readings.map(({ label, samples }, reading) => (
            <ListCard
              key={reading}
              hue="indigo"
              title={samples.join(' · ')}
              subtitle={label}
              onPress={() => onChoose({ sheet, reading })}
            />
          ))}
        </Section>
      ) : (
        readings.length > 1 && (
          <Select
            label="Names are taken from"
            options={readings.map(({ label }, value) => ({ value, label }))}
            value={list.reading}
            onChange={(reading) => onChoose({ sheet, reading })}
          />
        )
      )}
    </>
  );
}
