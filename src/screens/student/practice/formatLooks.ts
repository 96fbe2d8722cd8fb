import type { IconName } from '../../../components/Icon';
import type { Hue } from '../../../config/tokens';
import type { Format } from '../../../domain/questions/formats';

export const formatLooks: Record<Format, { icon: IconName; hue: Hue }> = {
  written: { icon: 'calculator', hue: 'blue' },
  flash: { icon: 'flash', hue: 'amber' },
  dictation: { icon: 'ear', hue: 'violet' },
  paper: { icon: 'document-text', hue: 'teal' },
};
