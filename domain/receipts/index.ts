export { defaultCurrency, parseCurrency } from './currencies';
export { isLikelyDuplicate } from './duplicates';
export { readReceiptForm, type Reader, type ReceiptFields, type TypedReceipt } from './fields';
export { parseAmount, sumAmounts } from './money';
export type { RecognizedLine } from './reader/rows';
export { suggestReceiptFields, type ReceiptSuggestion } from './reader/suggest';
