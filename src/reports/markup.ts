/** HTML that is safe to embed. Only `markup` creates it, so the class is exported as a type. */
class Markup {
  // The private member makes the type nominal: no other object is assignable to it.
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

/** Strings are escaped, arrays are concatenated, and false, null and undefined emit nothing. */
export type Content = Markup | string | number | false | null | undefined | Content[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeContent(content: Content): string {
  if (typeof content === 'string') return escapeText(content);
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return content === false ? '' : (content?.toString() ?? '');
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(
    literals.reduce(
      (source, literal, index) => source + serializeContent(contents[index - 1]) + literal,
    ),
  );
}
