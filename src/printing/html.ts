import escapeHtml from 'escape-html';

/** HTML in which all text has been escaped. */
export interface Markup {
  readonly markup: string;
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function write(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'markup' in content ? content.markup : content.map(write).join('');
}

/** A template whose values stay text, unless they came from this tag themselves. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return { markup: parts.map((part, index) => part + write(values[index])).join('') };
}
