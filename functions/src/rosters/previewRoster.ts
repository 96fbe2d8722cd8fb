import type { Handler } from '../core/context';
import { requireActive, requireOwnBatch } from '../core/guards';
import { readRoster } from './readRoster';

export const previewRoster: Handler<'previewRoster'> = async (context, request) => {
  const { batchId, source, choice } = request;
  requireActive(await requireOwnBatch(context, batchId));
  // The byte-order mark tells the decoder what is known already: pasted text arrives as UTF-8.
  return 'text' in source
    ? readRoster(Buffer.from(`\ufeff${source.text}`), 'Pasted list', choice)
    : readRoster(Buffer.from(source.base64, 'base64'), source.fileName, choice);
};
