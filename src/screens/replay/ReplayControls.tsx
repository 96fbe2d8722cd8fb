import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/layout/Stack';
import { HardwareKeys } from '../drill/keypad/HardwareKeys';
import type { DrillKey } from '../drill/keypad/keys';
import type { Playhead } from './usePlayhead';

/** The largest font scale at which the four controls fit one row at a width of 360. */
const MAX_FONT_SCALE = 1.3;

export function ReplayControls({ playhead }: { playhead: Playhead }) {
  const { made, atEnd, back, next, rowBack, rowOn } = playhead;

  function onKey(key: DrillKey) {
    if (key === 'back' || key === 'erase') back();
    if (key === 'skip' || key === 'next') next();
  }

  return (
    <Row>
      <HardwareKeys onKey={onKey} />
      <IconButton icon="play-skip-back" label="Previous row" disabled={!made} onPress={rowBack} />
      <Button
        grow
        variant="secondary"
        icon="chevron-back"
        label="Back"
        spokenLabel="Back one step"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disabled={!made}
        onPress={back}
      />
      <Button
        grow
        icon="chevron-forward"
        label="Next"
        spokenLabel="Next step"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disabled={atEnd}
        onPress={next}
      />
      <IconButton icon="play-skip-forward" label="Next row" disabled={atEnd} onPress={rowOn} />
    </Row>
  );
}
