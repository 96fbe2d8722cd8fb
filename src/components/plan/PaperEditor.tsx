import equal from 'fast-deep-equal';
import { useState } from 'react';

import { plural } from '../../domain/format';
import { limits } from '../../domain/limits';
import type { FormulaId, QuestionSettings } from '../../domain/model/question';
import { describeSettings } from '../../domain/questions/describe';
import { withoutPassMark } from '../../domain/questions/formats';
import { papers } from '../../domain/questions/papers';
import { defaultSettings } from '../../domain/questions/presets';
import { questionTotal } from '../../domain/questions/sections';
import { Button } from '../Button';
import { Select } from '../forms/Select';
import { Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { GroupRow, RowGroup } from '../RowGroup';
import { PlanProblemNotice, type PlanProps } from './PlanProblemNotice';
import { SettingsEditor } from './SettingsEditor';

const passMarks = [null, 40, 50, 60, 70, 75, 80, 90, 100].map((value) => ({
  value,
  label: value === null ? 'None' : `${value}%`,
}));

/** A paper from a preset, with each section adjustable in a sheet. */
export function PaperEditor({ plan, onChange, taught }: PlanProps & { taught?: FormulaId[] }) {
  const [open, setOpen] = useState(-1);
  const { sections } = plan;
  const opened = sections[open];
  const preset = papers.find((paper) => equal(paper.plan.sections, sections));
  const setSections = (next: QuestionSettings[]) => onChange({ ...plan, sections: next });
  const close = () => setOpen(-1);

  function add() {
    const { questionCount } = defaultSettings;
    setSections([...sections, { ...(sections.at(-1) ?? defaultSettings), questionCount }]);
    setOpen(sections.length);
  }

  function remove() {
    setSections(sections.filter((_, at) => at !== open));
    close();
  }

  return (
    <>
      <Select
        label="Paper preset"
        placeholder="Your own paper"
        hint={preset?.summary}
        options={papers.map(({ id, name }) => ({ value: id, label: name }))}
        value={preset?.id}
        onChange={(id) => onChange(papers.find((paper) => paper.id === id)?.plan ?? plan)}
      />
      <RowGroup title={`Sections · ${plural(questionTotal(sections), 'question')}`}>
        {sections.map((settings, at) => (
          <GroupRow
            key={at}
            title={`Section ${at + 1} · ${plural(settings.questionCount, 'question')}`}
            hint={describeSettings(settings)}
            onPress={() => setOpen(at)}
          />
        ))}
        {sections.length < limits.sectionsInPaper && (
          <Button variant="quiet" icon="add" label="Add a section" onPress={add} />
        )}
      </RowGroup>
      <PlanProblemNotice
        plan={plan}
        onChange={onChange}
        fields={[
          'sections',
          'operations',
          'digits',
          'secondDigits',
          'rows',
          'questionCount',
          'lesson',
        ]}
      />
      <Select
        label="Pass mark"
        options={passMarks}
        value={plan.passPercent ?? null}
        onChange={(passPercent) =>
          onChange(passPercent === null ? withoutPassMark(plan) : { ...plan, passPercent })
        }
      />
      {opened && (
        <Sheet
          title={`Section ${open + 1}`}
          onClose={close}
          footer={
            <Row>
              {sections.length > 2 && (
                <Button grow variant="dangerQuiet" label="Remove" onPress={remove} />
              )}
              <Button grow label="Done" onPress={close} />
            </Row>
          }
        >
          <SettingsEditor
            settings={opened}
            taught={taught}
            onChange={(next) => setSections(sections.map((one, at) => (at === open ? next : one)))}
          />
        </Sheet>
      )}
    </>
  );
}
