import { useEffect } from 'react';

import { digitsIn, type DrillKey } from './keys';

const namedKeys: Partial<Record<string, DrillKey>> = {
  Backspace: 'erase',
  Delete: 'erase',
  Enter: 'next',
  ArrowLeft: 'back',
  ArrowRight: 'skip',
};

export function HardwareKeys({ onKey }: { onKey: (key: DrillKey) => void }) {
  useEffect(() => {
    function onKeyDown(event: KeyboardEvent) {
      const key = event.key.length === 1 ? digitsIn(event.key)[0] : namedKeys[event.key];
      if (key === undefined || event.ctrlKey || event.metaKey || event.altKey) return;
      // Enter presses a button that was tabbed to, until typing takes the focus away from it.
      if (event.target instanceof HTMLButtonElement) {
        if (key === 'next') return;
        event.target.blur();
      }
      event.preventDefault();
      if (!event.repeat || key === 'erase') onKey(key);
    }
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [onKey]);
  return null;
}
