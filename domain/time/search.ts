import type { WorkChoice } from './recents';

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

export type WorkIndex = readonly { choice: WorkChoice; text: string }[];

/** Sorted by project and task. Plain text order is used because a phone's collator is slow over thousands. */
export const indexWork = (choices: readonly WorkChoice[]): WorkIndex =>
  choices
    .map((choice) => ({
      choice,
      text: searchable([choice.project.name, choice.project.customerName, choice.task.name].join('\n')),
    }))
    .sort((a, b) => (a.text < b.text ? -1 : 1));

/** The pairs that match by project, customer or task: those among `recent` in that order, and the others. */
export function findWork(
  index: WorkIndex,
  recent: readonly WorkChoice[],
  query: string,
): Record<'recent' | 'others', WorkChoice[]> {
  const matches = matcherFor(query);
  const found = new Set(index.filter(({ text }) => matches(text)).map(({ choice }) => choice));
  return {
    recent: recent.filter((choice) => found.has(choice)),
    others: [...found].filter((choice) => !recent.includes(choice)),
  };
}
