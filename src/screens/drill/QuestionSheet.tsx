import { useState } from 'react';

import { DayCell, DayCells } from '../../components/DayCells';
import { Choice } from '../../components/forms/Choice';
import { Sheet } from '../../components/overlays/Sheet';
import type { QuestionSettings } from '../../domain/model/question';
import { describeSettings } from '../../domain/questions/describe';
import { questionTotal, sectionOf, sectionSpans } from '../../domain/questions/sections';

interface Props {
  sections: QuestionSettings[];
  current: number;
  blanks: number[];
  onPick(index: number): void;
  onClose(): void;
}

/** Every question as a cell to jump to, a section at a time. */
export function QuestionSheet({ sections, current, blanks, onPick, onClose }: Props) {
  const [section, setSection] = useState(sectionOf(sections, current));
  const total = questionTotal(sections);
  const span = sectionSpans(sections)[section];
  if (!span) return null;

  return (
    <Sheet
      title="All sums"
      subtitle={`${total - blanks.length} of ${total} answered`}
      onClose={onClose}
    >
      {sections.length > 1 && (
        <Choice
          label="Section"
          hint={describeSettings(span.settings)}
          options={sections.map((_, value) => ({
            value,
            label: String(value + 1),
            spokenLabel: `Section ${value + 1}`,
          }))}
          value={section}
          onChange={setSection}
          fill
        />
      )}
      <DayCells>
        {Array.from({ length: span.end - span.start }, (_, offset) => {
          const index = span.start + offset;
          const answered = !blanks.includes(index);
          return (
            <DayCell
              key={index}
              text={String(index + 1)}
              label={`Sum ${index + 1}, ${answered ? 'answered' : 'no answer'}`}
              hue={answered ? 'blue' : undefined}
              icon={answered ? 'create-outline' : undefined}
              current={index === current}
              onPress={() => onPick(index)}
            />
          );
        })}
      </DayCells>
    </Sheet>
  );
}
