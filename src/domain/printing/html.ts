export interface Html {
  readonly markup: string;
}

type Content = Html | string | number | null | undefined | false | readonly Content[];

function markupOf(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  }
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** The only way that text gets onto a printed page: whatever is not `Html` already is escaped. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: parts.map((part, index) => part + markupOf(contents[index])).join('') };
}

/** A style sheet. It takes no values, so no user's text can reach it. */
export function css([rules = '']: TemplateStringsArray): Html {
  return { markup: `<style>${rules}</style>` };
}
