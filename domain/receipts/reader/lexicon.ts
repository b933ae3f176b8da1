export interface Terms<Tag> {
  /** The tags of the terms that were found, left to right. */
  tags: Tag[];
  /** How many letters belong to no term. A label has few, a product or a sentence many. */
  unknownLetters: number;
  /** A term was found only by allowing one misread letter. */
  isMisread: boolean;
}

interface Term<Tag> {
  letters: string;
  tag: Tag;
}

/** A text's letters without anything between them, and its words by where they start. */
interface Spelling {
  letters: string;
  wordAt: Map<number, string>;
}

/** A shorter term must be a word of its own or touch other terms; a longer one may hide in a compound. */
const COMPOUND_LENGTH = 5;
const MAX_TOUCHING = 2;

export const withoutAccents = (text: string): string =>
  /[^\n -~]/.test(text)
    ? text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/ß/g, 'ss')
        .replace(/[łŁ]/g, 'l')
    : text;

/** Spells in lower case, with one letter for the signs that recognisers confuse: o for 0, and l for i, 1 and |. */
function spell(text: string): Spelling {
  const words = withoutAccents(text)
    .replace(/([a-z]{2})(?=[A-Z][a-z]|[A-Z]{3})/g, '$1 ')
    .toLowerCase()
    .replace(/([a-z])0(?=[a-z])/g, '$1o')
    .replace(/([a-z]{2})[1|!\]](?![\d.,])/g, '$1l')
    .replace(/i/g, 'l')
    .match(/[a-z]+/g);
  const spelling: Spelling = { letters: '', wordAt: new Map() };
  for (const word of words ?? []) {
    spelling.wordAt.set(spelling.letters.length, word);
    spelling.letters += word;
  }
  spelling.wordAt.set(spelling.letters.length, '');
  return spelling;
}

/** In till fonts m, n and h look alike, often several times in one word. */
const withPlainStrokes = (word: string): string => word.replace(/[mh]/g, 'n');

/** Whether the word is the term with at most one letter wrong or missing. */
function isNearly(word: string, term: string): boolean {
  let at = 0;
  while (at < word.length && word[at] === term[at]) at++;
  return term.slice(at + 1) === word.slice(term.length === word.length ? at + 1 : at);
}

/** Terms are looked up by their first two letters. */
const keyAt = (letters: string, at: number): number => letters.charCodeAt(at) * 128 + letters.charCodeAt(at + 1);

function isWithinWord(text: Spelling, start: number, end: number): boolean {
  for (let at = start + 1; at < end; at++) if (text.wordAt.has(at)) return false;
  return true;
}

/**
 * Builds a finder for comma-separated terms by tag. It ignores case, accents and spaces, so `T O T A L`, `TotalDue`
 * and `T0TAL` are found, and prefers the longest term. A term that ends in ~ may have one letter wrong or missing.
 */
export function createLexicon<Tag extends string>(vocabulary: Record<Tag, string>): (text: string) => Terms<Tag> {
  const byStart = new Map<number, Term<Tag>[]>();
  /** By the length of the words that can be their misreadings. */
  const forgiving: Term<Tag>[][] = [];
  // Filled on first use, so that the app's start does not pay for it.
  function fill(): void {
    for (const tag of Object.keys(vocabulary) as Tag[]) {
      for (const phrase of vocabulary[tag].split(',')) {
        const { letters } = spell(phrase);
        const key = keyAt(letters, 0);
        byStart.set(key, [...(byStart.get(key) ?? []), { letters, tag }]);
        if (!phrase.endsWith('~')) continue;
        for (const length of [letters.length, letters.length - 1]) {
          (forgiving[length] ??= []).push({ letters: withPlainStrokes(letters), tag });
        }
      }
    }
    for (const terms of byStart.values()) terms.sort((a, b) => b.letters.length - a.letters.length);
  }

  /** `isFree` says that a word begins at `start`, or another term ends there. */
  function termAt(text: Spelling, start: number, isFree: boolean, touching = 0): Term<Tag> | undefined {
    const terms = byStart.get(keyAt(text.letters, start));
    if (!terms) return undefined;
    let inCompound: Term<Tag> | undefined;
    for (const term of terms) {
      if (!isFree && term.letters.length < COMPOUND_LENGTH) break;
      if (!text.letters.startsWith(term.letters, start)) continue;
      const end = start + term.letters.length;
      // A term that ends cleanly beats a longer one that does not: "total|savings", not "totals|avings".
      if (isFree && (text.wordAt.has(end) || (touching < MAX_TOUCHING && termAt(text, end, true, touching + 1))))
        return term;
      if (term.letters.length >= COMPOUND_LENGTH && isWithinWord(text, start, end)) inCompound ??= term;
    }
    return inCompound;
  }

  function nearMiss(word = ''): Term<Tag> | undefined {
    const terms = forgiving[word.length];
    if (!terms) return undefined;
    const plain = withPlainStrokes(word);
    const tag = terms.find(({ letters }) => isNearly(plain, letters))?.tag;
    return tag && { letters: word, tag };
  }

  return (printed) => {
    if (byStart.size === 0) fill();
    const text = spell(printed);
    const found: Terms<Tag> = { tags: [], unknownLetters: 0, isMisread: false };
    for (let at = 0, lastEnd = 0; at < text.letters.length;) {
      const word = text.wordAt.get(at);
      const exact = termAt(text, at, word !== undefined || at === lastEnd);
      const term = exact ?? nearMiss(word);
      if (term) {
        found.tags.push(term.tag);
        found.isMisread ||= !exact;
        at = lastEnd = at + term.letters.length;
      } else {
        found.unknownLetters++;
        at++;
      }
    }
    return found;
  };
}
