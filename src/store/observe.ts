import { shallowEqual } from 'react-redux';

import type { AccountStore, RootState } from './store';

/** Calls `onChange` now, and again whenever the selected values change. */
export function observe<const Values extends readonly unknown[]>(
  store: AccountStore,
  select: (state: RootState) => Values,
  onChange: (values: Values) => void,
): () => void {
  let last: Values | undefined;
  function look() {
    const values = select(store.getState());
    if (shallowEqual(values, last)) return;
    last = values;
    onChange(values);
  }
  const unsubscribe = store.subscribe(look);
  look();
  return unsubscribe;
}
