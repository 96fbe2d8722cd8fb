import { tidyText } from './text';

const fold = (text: string) =>
  tidyText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '');

/** The items that hold every word typed, whatever its case or accents. */
export function matching<T>(items: T[], typed: string, textOf: (item: T) => string): T[] {
  const words = fold(typed).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = fold(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
