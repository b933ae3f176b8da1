const withoutAccents = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[‘’]/g, "'");

/** The form in which text is searched. "Müller" is found by "muller" and by "mueller". */
export function searchable(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower;
  return `${withoutAccents(lower)} ${withoutAccents(lower.normalize('NFD').replace(/([aou])\u0308/g, '$1e'))}`;
}

/** A test of `searchable` text: it must hold every word of the query, in any order. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = query.split(/\s+/).map((word) => searchable(word).split(' '));
  return (text) => words.every((spellings) => spellings.some((spelling) => text.includes(spelling)));
}
