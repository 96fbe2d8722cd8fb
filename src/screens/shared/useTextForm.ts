import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAction } from './useAction';

type Rule = (typed: string) => string | null;

export const required =
  (message: string): Rule =>
  (typed) =>
    typed.trim() ? null : message;

/**
 * A short form of text fields, in the order of `rules`. Problems show once it has been sent, the
 * return key walks through the fields, and what was typed stays through any failure.
 */
export function useTextForm<Name extends string>(
  rules: Record<Name, Rule>,
  onSubmit: (values: Record<Name, string>) => unknown,
  initial: Partial<Record<NoInfer<Name>, string>> = {},
) {
  const names = Object.keys(rules) as Name[];
  const [values, setValues] = useState(
    () =>
      Object.fromEntries(names.map((name) => [name, initial[name] ?? ''])) as Record<Name, string>,
  );
  const [checked, setChecked] = useState(false);
  const inputs = useRef(new Map<Name, TextInput | null>());
  const { run, busy, failure, reset } = useAction(onSubmit);

  function submit() {
    setChecked(true);
    const wrong = names.find((name) => rules[name](values[name]));
    if (wrong) inputs.current.get(wrong)?.focus();
    else void run(values);
  }

  function field(name: Name) {
    const next = names[names.indexOf(name) + 1];
    return {
      ref: (input: TextInput | null) => void inputs.current.set(name, input),
      value: values[name],
      error: checked ? rules[name](values[name]) : null,
      onChangeText(typed: string) {
        setValues((earlier) => ({ ...earlier, [name]: typed }));
        reset();
      },
      enterKeyHint: next ? ('next' as const) : ('done' as const),
      submitBehavior: next ? ('submit' as const) : undefined,
      onSubmitEditing: () => (next ? inputs.current.get(next)?.focus() : submit()),
    };
  }

  return { values, field, submit, busy, error: failure?.message ?? null };
}
