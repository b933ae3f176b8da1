import type { moneyFaults as english } from '../../../../domain/faults/money';
import type { FaultTexts } from '../../translation';

export const moneyFaults: FaultTexts<typeof english> = {
  amount_required: 'Geben Sie einen Betrag ein.',
  amount_unreadable: 'Das ist kein Betrag. Schreiben Sie ihn wie {{example}}.',
  amount_ambiguous:
    '{{typed}} lässt sich auf zwei Arten lesen. Schreiben Sie {{whole}}, wenn Sie Tausender meinen, oder lassen Sie die dritte Nachkommastelle weg.',
  amount_too_precise: 'Ein Betrag in {{currency}} hat höchstens {{digits}} Nachkommastellen.',
  amount_not_whole: 'Ein Betrag in {{currency}} hat keine Nachkommastellen.',
  amount_too_large: 'Ein Betrag kann höchstens {{max}} Stellen vor dem Komma haben.',
  amount_other_currency: 'Im Betrag steht {{typed}}, die Währung ist aber {{currency}}. Ändern Sie eines von beiden.',
  currency_required: 'Geben Sie eine Währung ein.',
  currency_unknown: 'Das ist keine Währung. Verwenden Sie einen Code wie EUR, CHF oder USD.',
  currency_ambiguous: '{{typed}} steht für mehrere Währungen. Verwenden Sie einen Code wie {{codes}}.',
};
