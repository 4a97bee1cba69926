import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only `html` makes it. */
export interface Html {
  readonly markup: string;
}

export type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content == null) return '';
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}

/** A template whose values are escaped. The indentation of its source is dropped. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return {
    markup: parts
      .map((part, index) => part.replace(/>\s+</g, '><').replace(/\s+/g, ' ') + render(values[index]))
      .join(''),
  };
}
