import { Row } from '../layout/Stack';
import { Field, type FieldProps } from './Field';
import type { Option, OptionValue } from './option';
import { Pill } from './Pill';

interface Props<T extends OptionValue> extends FieldProps {
  options: readonly Option<T>[];
  /** Stretches the chips across the row, like segments. */
  fill?: boolean;
}

interface One<T> {
  value: T | undefined;
  onChange: (value: T) => void;
}

export function Choice<T extends OptionValue>({
  options,
  value,
  onChange,
  fill,
  ...field
}: Props<T> & One<NoInfer<T>>) {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            option={option}
            role="radio"
            shape="choice"
            chosen={option.value === value}
            disabled={field.disabled}
            grow={fill}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface Many<T> {
  values: readonly T[];
  onChange: (values: T[]) => void;
}

/** Reports values in the options' order. Any that are not among the options are kept, first. */
export function MultiChoice<T extends OptionValue>({
  options,
  values,
  onChange,
  fill,
  ...field
}: Props<T> & Many<NoInfer<T>>) {
  const place = (value: T) => options.findIndex((option) => option.value === value);
  const toggle = (value: T) =>
    onChange(
      values.includes(value)
        ? values.filter((other) => other !== value)
        : [...values, value].sort((a, b) => place(a) - place(b)),
    );
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            option={option}
            role="checkbox"
            shape="choice"
            chosen={values.includes(option.value)}
            disabled={field.disabled}
            grow={fill}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
