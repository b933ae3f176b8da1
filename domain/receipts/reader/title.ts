import { withoutAccents } from './lexicon';
import type { Row } from './rows';
import { findHeadWords } from './vocabulary';

const HEAD_ROWS = 10;
const MAX_LENGTH = 60;
const POINTS = { first: 5, webAddress: 3, company: 2, largePrint: 1.5, flaw: -1.5 };
const ENOUGH = 3;

const GREETING =
  /^.{0,12}?(?:welco[mn]e ?to|for ?\w+ ?(?:at|with)|willkommen (?:bei|im|in)|bienvenue (?:chez|au|[aà])|bienvenidos? a|benvenuti (?:da|al?)|welkom bij)(?![a-z])/i;
const WEB_NAME = /www\. ?([a-z][a-z\d-]{2,30})\. ?[a-z]{2}/gi;
const PRICE = /\d[.,]\d\d(?![\d.])/;
const CONTACT_OR_NUMBER = /www|@|https?:|\d[:/.,]\d\d|\d{5}/i;
const POSTCODE_AND_TOWN = /^(?:[A-Z]{1,2}-)?\d{4,5} ?(?:[A-Z]{2} )?[A-ZÀ-Þ]/;

const lettersOf = (text: string): string =>
  withoutAccents(text)
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** Drops a greeting, a branch or register number, and the specks and ornaments around a name. */
const nameIn = (text: string): string =>
  text
    .replace(GREETING, '')
    .replace(/[#(] ?[A-Z]{0,3}\d.*/, '')
    .replace(/^(?:[^\dA-Za-zÀ-ž]|[a-z] )+|(?:[^\dA-Za-zÀ-ž.)]| [a-z.]){1,40}$/g, '')
    .replace(/ +/g, ' ');

/** Tells words from what a recogniser makes of a logo or a row of stars. */
function readsAsWords(name: string): boolean {
  const inWords = (name.match(/[A-ZÀ-Þ]{3,}|[A-Za-zÀ-ž][a-zß-ž]{2,}/g) ?? []).join('').length;
  const letters = lettersOf(name);
  const isSpeakable = letters.length < 5 || letters.replace(/[^aeiouy]/g, '').length * 6 >= letters.length;
  return inWords >= 3 && inWords >= name.replace(/[ .&'-]/g, '').length * 0.6 && isSpeakable;
}

/** The points that a name's own words earn, or undefined for a greeting, heading or address. */
function wordPoints(name: string, below: string): number | undefined {
  if (name.length > MAX_LENGTH || !readsAsWords(name) || CONTACT_OR_NUMBER.test(name)) return undefined;
  const { tags, unknownLetters } = findHeadWords(name);
  const hasDigit = /\d/.test(name);
  if (tags.includes('greeting') || unknownLetters < 3) return undefined;
  if (tags.at(-1) === 'company') return POINTS.company;
  if (tags.includes('document') && (unknownLetters < 9 || hasDigit || name.includes(':'))) return undefined;
  if (hasDigit && (tags.includes('street') || POSTCODE_AND_TOWN.test(name) || POSTCODE_AND_TOWN.test(below)))
    return undefined;
  const flaws = [hasDigit, /^[a-z]/.test(name), unknownLetters < 4, tags.includes('document'), name.includes(',')];
  return flaws.filter(Boolean).length * POINTS.flaw;
}

/** The seller's name: words near the top, best in large print, with a legal form, or as in the web address. */
export function findTitle(rows: readonly Row[], text: string): string | null {
  const usualSize = rows.map(({ size }) => size).sort((a, b) => a - b)[rows.length >> 1] || Infinity;
  const webNames = [...text.matchAll(WEB_NAME)].slice(0, 3).map(([, name = '']) => name);
  const candidates: { name: string; score: number }[] = [];
  for (const [index, row] of rows.slice(0, HEAD_ROWS).entries()) {
    if (PRICE.test(row.text)) break;
    const name = nameIn(row.text);
    const points = wordPoints(name, rows[index + 1]?.text ?? '');
    if (points === undefined) continue;
    const letters = lettersOf(name);
    const isOnWeb = webNames.map(lettersOf).some((web) => letters.includes(web) || web.includes(letters));
    const largeness = Math.min(1, Math.max(0, row.size / usualSize - 1));
    const place = POINTS.first - candidates.length - index / 5;
    candidates.push({
      name,
      score: place + points + largeness * POINTS.largePrint + (isOnWeb ? POINTS.webAddress : 0),
    });
  }
  const [best] = candidates.sort((a, b) => b.score - a.score);
  // A logo is often illegible while the web address is not.
  return best && best.score >= ENOUGH
    ? best.name
    : (webNames[0]?.replace(/^./, (first) => first.toUpperCase()) ?? null);
}
