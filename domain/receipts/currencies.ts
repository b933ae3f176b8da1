import { RuleError } from '../faults';

/** The ISO 4217 currencies that a till can charge: no funds, metals or test codes. */
const CODES = new Set(
  `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP
  CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR
  ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT
  MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD
  SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VED VES
  VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s+/),
);
const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** What each sign can stand for, the commonest meaning first. */
const SIGNS = new Map(
  Object.entries({
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '£': 'GBP',
    FR: 'CHF',
    SFR: 'CHF',
    FRANKEN: 'CHF',
    $: 'USD CAD AUD NZD SGD HKD MXN TWD ARS CLP COP',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    S$: 'SGD',
    HK$: 'HKD',
    NT$: 'TWD',
    R$: 'BRL',
    '¥': 'JPY CNY',
    円: 'JPY',
    RMB: 'CNY',
    KR: 'DKK SEK NOK ISK',
    ZŁ: 'PLN',
    ZL: 'PLN',
    KČ: 'CZK',
    KC: 'CZK',
    FT: 'HUF',
    LEI: 'RON',
    RM: 'MYR',
    RP: 'IDR',
    RS: 'INR PKR LKR NPR',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    TL: 'TRY',
    '₪': 'ILS',
    '฿': 'THB',
    '₫': 'VND',
    '₱': 'PHP',
    '₴': 'UAH',
    '₽': 'RUB',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

/** A national currency's code begins with its country's code, so only the exceptions are listed. */
const SHARED_CURRENCIES = {
  EUR: 'AD AT AX BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK YT',
  USD: 'AS EC GU PA PR SV TL VI',
  CHF: 'LI',
  GBP: 'GG IM JE',
  DKK: 'FO GL',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  XPF: 'NC PF WF',
  XCD: 'AG DM GD KN LC VC',
  XCG: 'CW SX',
};

export const currencyDigits = (currency: string): number =>
  WITHOUT_DECIMALS.includes(currency) ? 0 : WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;

/** The currencies that a code or sign can mean. Empty when it is neither. */
export function currenciesMeantBy(text: string): string[] {
  const mark = text.toUpperCase().replace(/\.$/, '');
  return CODES.has(mark) ? [mark] : (SIGNS.get(mark) ?? []);
}

export const regionOf = (locale: string): string | undefined =>
  /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i.exec(locale)?.[1]?.toUpperCase();

export function currencyOfRegion(region: string | undefined): string | undefined {
  if (!region) return undefined;
  const shared = Object.entries(SHARED_CURRENCIES).find(([, regions]) => regions.includes(region));
  return shared?.[0] ?? [...CODES].find((code) => code.startsWith(region));
}

/** The currency of the locale's country, and the euro where it names none. */
export const defaultCurrency = (locale: string): string => currencyOfRegion(regionOf(locale)) ?? 'EUR';

/** Reads a typed code or sign (`eur`, `€`) as an ISO 4217 code. */
export function parseCurrency(text: string): string {
  const typed = text.normalize('NFKC').trim();
  if (!typed) throw new RuleError('currency_required', 'currency');
  const meant = currenciesMeantBy(typed);
  const [code] = meant;
  if (!code) throw new RuleError('currency_unknown', 'currency');
  if (meant.length > 1) {
    throw new RuleError('currency_ambiguous', 'currency', { typed, codes: meant.slice(0, 3).join(', ') });
  }
  return code;
}
