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
const KEY_LENGTH = 2;
const MAX_TOUCHING = 2;
const MAX_WORD_LENGTH = 16;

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

/** The word, and the word with each letter in turn replaced. In till fonts m, n and h look alike throughout. */
function variants(word: string, replacement: string): string[] {
  const plain = word.replace(/[mh]/g, 'n');
  const found = [plain];
  for (let at = 0; at < plain.length; at++) found.push(plain.slice(0, at) + replacement + plain.slice(at + 1));
  return found;
}

function isWithinWord(text: Spelling, start: number, end: number): boolean {
  for (let at = start + 1; at < end; at++) if (text.wordAt.has(at)) return false;
  return true;
}

/**
 * Builds a finder for comma-separated terms by tag. It ignores case, accents and spaces, so `T O T A L`, `TotalDue`
 * and `T0TAL` are found, and prefers the longest term. A term that ends in ~ may have one letter wrong or missing.
 */
export function createLexicon<Tag extends string>(vocabulary: Record<Tag, string>): (text: string) => Terms<Tag> {
  const byStart = new Map<string, Term<Tag>[]>();
  const nearMisses = new Map<string, Tag>();
  // Filled on first use, so that the app's start does not pay for it.
  function fill(): void {
    for (const tag of Object.keys(vocabulary) as Tag[]) {
      for (const phrase of vocabulary[tag].split(',')) {
        const { letters } = spell(phrase);
        const key = letters.slice(0, KEY_LENGTH);
        byStart.set(key, [...(byStart.get(key) ?? []), { letters, tag }]);
        if (!phrase.endsWith('~')) continue;
        for (const miss of [...variants(letters, ''), ...variants(letters, '?')]) nearMisses.set(miss, tag);
      }
    }
    for (const terms of byStart.values()) terms.sort((a, b) => b.letters.length - a.letters.length);
  }

  /** `isFree` says that a word begins at `start`, or another term ends there. */
  function termAt(text: Spelling, start: number, isFree: boolean, touching = 0): Term<Tag> | undefined {
    let inCompound: Term<Tag> | undefined;
    for (const term of byStart.get(text.letters.slice(start, start + KEY_LENGTH)) ?? []) {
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
    if (word.length < COMPOUND_LENGTH - 1 || word.length > MAX_WORD_LENGTH) return undefined;
    const tag = nearMisses.get(variants(word, '?').find((variant) => nearMisses.has(variant)) ?? '');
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
