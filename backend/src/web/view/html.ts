/** Markup that is safe to send. Only the `html` tag makes it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

export type Content = Html | string | number | false | null | undefined | readonly Content[];

const escape = (text: string): string => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (content === false || content === null || content === undefined) return '';
  return typeof content === 'object' ? content.map(render).join('') : escape(String(content));
}

/** Escapes every value that is not itself `Html`. Attribute values must stand in quotes. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Html =>
  new Html(String.raw({ raw: parts }, ...values.map(render)));

/** Attributes from a record: `true` gives the bare name, and `false` or nothing leaves it out. */
export const attributes = (values: Record<string, string | number | boolean | undefined>): Content =>
  Object.entries(values).map(([name, value]) => {
    if (value === undefined || value === false) return null;
    return new Html(` ${escape(name)}${value === true ? '' : `="${escape(String(value))}"`}`);
  });
