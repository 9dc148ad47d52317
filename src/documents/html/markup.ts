// The only way that HTML is put together. Whatever is not already markup is escaped, so users' text stays text.

export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) {
    return content.source;
  }
  if (typeof content === 'string' || typeof content === 'number') {
    return String(content).replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
  }
  return content ? content.map(sourceOf).join('') : '';
}

export function markup(fixed: TemplateStringsArray, ...contents: Content[]) {
  return new Markup(fixed.map((part, at) => part + sourceOf(contents[at])).join(''));
}
