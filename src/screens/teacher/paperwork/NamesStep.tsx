import { useState } from 'react';

import { pickFile } from '../../../api/pickFile';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Choice } from '../../../components/forms/Choice';
import { TextField } from '../../../components/forms/TextField';
import { Page } from '../../../components/layout/Page';
import { Notice } from '../../../components/Notice';
import { planImport } from '../../../domain/enrolling';
import { plural } from '../../../domain/format';
import { nameProblem, tidyText } from '../../../domain/text';
import { fields } from '../../account/fields';
import { useTextForm } from '../../shared/useTextForm';
import type { ListStepProps } from './steps';

const WAYS = [
  { value: 'paste', label: 'Paste a list' },
  { value: 'file', label: 'File' },
  { value: 'one', label: 'One name' },
] as const;

interface Props extends ListStepProps {
  pasted: string;
  onPaste(text: string): void;
}

export function NamesStep({ list, roster, pasted, onPaste, onConfirm, ...page }: Props) {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('paste');
  const { reading } = list;
  const { cardless } = planImport([], roster);

  const form = useTextForm({ name: nameProblem }, ({ name }) => {
    const { newcomers } = planImport([{ displayName: name }], roster);
    // Only a name that is on the roster already needs a second look.
    if (newcomers.length > 0) onConfirm(newcomers);
    else list.add(tidyText(name));
  });

  const actions = {
    paste: {
      label: 'Check the list',
      disabled: !pasted.trim(),
      onPress: () => reading.run({ text: pasted }),
    },
    file: { label: 'Choose a file', onPress: () => reading.run(pickFile()) },
    one: { label: 'Add student', onPress: form.submit },
  };

  return (
    <Page
      {...page}
      title="Add students"
      narrow
      footer={
        <>
          <Notice kind="error" message={reading.failure?.message} onDismiss={reading.reset} />
          <Button {...actions[way]} busy={reading.busy} />
        </>
      }
    >
      {cardless.length > 0 && (
        <Notice
          kind="warning"
          message={`An earlier import left ${plural(cardless.length, 'student')} without a login card.`}
          action={{ label: 'Get cards', onPress: () => onConfirm(cardless) }}
        />
      )}
      <Choice label="Add from" hideLabel fill options={WAYS} value={way} onChange={setWay} />
      <Card>
        {way === 'paste' && (
          <TextField
            label="Names"
            hint="From a chat message or a spreadsheet. Numbering, titles and other columns are left out."
            placeholder="One child on each line"
            multiline
            autoCapitalize="words"
            autoCorrect={false}
            value={pasted}
            onChangeText={onPaste}
          />
        )}
        {way === 'file' && (
          <EmptyState
            icon="document-text-outline"
            hue="green"
            title="Excel or CSV"
            hint="A class list as an .xlsx or .csv file, up to 1 MB. Only the children’s names are kept, and you check them first."
          />
        )}
        {way === 'one' && (
          <TextField
            label="Student’s name"
            hint="Sumbeam picks a username and a first password, and makes a login card."
            autoFocus
            {...fields.name}
            {...form.field('name')}
          />
        )}
      </Card>
    </Page>
  );
}
