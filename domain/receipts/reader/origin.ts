import { regionOf } from '../currencies';
import { withoutAccents } from './lexicon';

const US_STATE =
  'A[KLRZ]|C[AT]|DC|FL|GA|HI|I[AL]|K[SY]|LA|M[ADINOST]|N[CDEHJMVY]|OH|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

/** Each country's dialling code, and its own marks: tax numbers, legal forms and postcodes. */
const COUNTRIES: Record<string, [dial: string, mark?: RegExp]> = {
  CH: ['41', /\bCHE[- ]?\d{3}|\bCH-\d{4}|\bTWINT\b/],
  AT: ['43', /\bATU ?\d|\bA-\d{4} /],
  DE: ['49', /\bDE ?\d{3} ?\d{3} ?\d{3}|\bTSE\b/],
  FR: ['33', /\bSIRE[TN]/],
  BE: ['32', /\bBE ?0\d{3}/],
  NL: ['31', /\bNL ?\d{9}|\bK[Vv]K\b/],
  ES: ['34', /\bC\.?I\.?F\b/],
  IT: ['39', /\bP\. ?IVA/],
  IE: ['353', /\bIE ?\d{7}/],
  GB: ['44', /\bGB ?\d{3} ?\d{4}|\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$/m],
  CA: ['', /\b(?:[HQP]ST|TPS|TVQ)\b|\b[ABCEGHJ-NPRSTVXY]\d[A-Z] ?\d[A-Z]\d$/m],
  US: [
    '',
    new RegExp(
      String.raw`(?:[a-z ,](?:${US_STATE})|, ?(?:CO|DE|I[DN]|ME|O[KR])),? ?\d{5}(?:-\d{4})?$|\(\d{3}\) ?\d{3}-\d{4}\b`,
      'm',
    ),
  ],
  AU: ['61', /\bA\.?B\.?N\b/],
  IN: ['91', /\b(?:GSTIN|[CS]GST)\b/],
  MY: ['60', /\bSDN\.? ?BHD/i],
  SG: ['65', /\bSingapore ?\(?\d{6}/i],
  MX: ['52', /\bR\.?F\.?C\b/],
  NZ: ['64'],
  PT: ['351'],
  PL: ['48'],
  CZ: ['420'],
  DK: ['45'],
  SE: ['46'],
  NO: ['47'],
  JP: ['81'],
  CN: ['86'],
};

/** Everyday words of each language's receipts, and the countries that print them, the commonest first. */
const LANGUAGES: [countries: string, words: string][] = [
  [
    'DE AT CH LI LU',
    `summe zwischensumme mwst betrag gesamt gesamtbetrag rechnung quittung zahlen zahlung kartenzahlung
    ruckgeld gegeben vielen danke uhr steuer beleg kundenbeleg einkauf ihren fur`,
  ],
  ['FR BE CH LU CA MA TN', 'tva ttc merci montant especes rendu payer caisse votre bancaire rue dont'],
  ['ES MX AR CL CO PE UY', 'gracias factura importe efectivo tarjeta fecha incluido imponible pagar'],
  ['IT CH', 'totale grazie scontrino importo contante contanti pagamento commerciale arrivederci ricevuta'],
  ['NL BE', 'totaal btw bedankt betalen betaald bedrag contant wisselgeld pinnen ziens kassabon'],
  ['PT BR', 'obrigado fatura troco contribuinte multibanco'],
  ['PL', 'paragon fiskalny ptu sprzedaz reszta'],
  ['CZ', 'dph celkem uctenka dekujeme platbe'],
  ['SE', 'kvitto varav betala valkommen'],
];
const COUNTRIES_BY_WORD = new Map(
  LANGUAGES.flatMap(([countries, words]) => words.split(/\s+/).map((word) => [word, countries] as const)),
);

function findLanguage(text: string): { countries: string[]; hits: number } {
  const hits = new Map<string, number>();
  for (const word of new Set(
    withoutAccents(text)
      .toLowerCase()
      .match(/[a-z]{3,}/g),
  )) {
    const countries = COUNTRIES_BY_WORD.get(word);
    if (countries) hits.set(countries, (hits.get(countries) ?? 0) + 1);
  }
  const [best] = [...hits].sort((a, b) => b[1] - a[1]);
  return { countries: best?.[0].split(' ') ?? [], hits: best?.[1] ?? 0 };
}

function markedCountries(text: string): string[] {
  const domains = [...text.matchAll(/(?:www|@)[\w. -]{2,40}?\.([a-z]{2})(?![\w.])/gi)].map(([, end = '']) =>
    end.toUpperCase().replace('UK', 'GB'),
  );
  const dialled = text.match(/\+\d\d[\d ().-]{8}/g) ?? [];
  return Object.entries(COUNTRIES)
    .filter(
      ([country, [dial, mark]]) =>
        domains.includes(country) || (dial && dialled.some((number) => number.startsWith(dial, 1))) || mark?.test(text),
    )
    .map(([country]) => country);
}

/**
 * The country in which a receipt was printed, by its language and marks, or undefined where it shows neither. The
 * phone only chooses among the countries that the receipt leaves open.
 */
export function findCountry(text: string, locale: string): string | undefined {
  const phoneRegion = regionOf(locale);
  const choose = (countries: string[]): string | undefined =>
    countries.find((one) => one === phoneRegion) ?? countries[0];
  const { countries, hits } = findLanguage(text);
  const marked = markedCountries(text);
  const both = marked.filter((country) => countries.includes(country));
  // One foreign word can be a dish on the menu.
  return choose(both) ?? (hits > 1 ? choose(countries) : (choose(marked) ?? choose(countries)));
}
