import { findVoice } from '../../api/speech';
import type { DrillPlan } from '../../domain/model/question';

export const NO_VOICE =
  'This device has no voice for dictation. Add an English text-to-speech voice in its settings.';

export const canPresent = async ({ presentation }: DrillPlan) =>
  presentation.style !== 'dictation' || (await findVoice()) !== null;
