import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { nameProblem } from '../../domain/text';
import { fields } from '../account/fields';
import { useTextForm } from './useTextForm';

interface Props {
  title: string;
  name: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameSheet({ title, name, onSave, onClose }: Props) {
  const form = useTextForm({ name: nameProblem }, (values) => onSave(values.name).then(onClose), {
    name,
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save" busy={form.busy} onPress={form.submit} />}
    >
      <TextField label="Name" autoFocus {...fields.name} {...form.field('name')} />
      <Notice kind="error" message={form.error} />
    </Sheet>
  );
}
