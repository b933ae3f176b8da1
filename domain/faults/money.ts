export const moneyFaults = {
  amount_required: [422, 'Enter an amount.'],
  amount_unreadable: [422, 'This is not an amount. Write it like {{example}}.'],
  amount_ambiguous: [
    422,
    '{{typed}} can be read in two ways. Write {{whole}} if you mean thousands, else leave out the third decimal.',
  ],
  amount_too_precise: [422, 'An amount in {{currency}} has at most {{digits}} decimals.'],
  amount_not_whole: [422, 'An amount in {{currency}} has no decimals.'],
  amount_too_large: [422, 'An amount can have at most {{max}} digits before the decimals.'],
  amount_other_currency: [422, 'The amount says {{typed}}, but the currency is {{currency}}. Change one of them.'],
  currency_required: [422, 'Enter a currency.'],
  currency_unknown: [422, 'This is not a currency. Use a code such as EUR, CHF or USD.'],
  currency_ambiguous: [422, '{{typed}} stands for several currencies. Use a code such as {{codes}}.'],
} as const;
