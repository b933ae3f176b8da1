import type { absences as english } from '../en/absences';
import type { Translation } from '../translation';

export const absences: Translation<typeof english> = {
  title: 'Abwesenheit',
  types: { holiday: 'Urlaub', other: 'Sonstige Abwesenheit' },
  status: { pending: 'Offen', approved: 'Genehmigt', declined: 'Abgelehnt', withdrawn: 'Zurückgezogen' },
  days_one: '{{days}} Tag',
  days_other: '{{days}} Tage',
  account: {
    title: 'Urlaubskonto',
    entitlement: 'Anspruch',
    carriedOver: 'Übertrag',
    total: 'Gesamt',
    taken: 'Genommen',
    planned: 'Geplant',
    pending: 'Beantragt',
    available_one: 'Tag verfügbar',
    available_other: 'Tage verfügbar',
    used: 'Anteil des Urlaubs, der genommen, geplant oder beantragt ist',
  },
  list: {
    title: 'Anträge',
    empty: 'Noch keine Anträge.',
    emptyHint: 'Mit „Neuer Antrag“ beantragen Sie Urlaub oder andere freie Tage, auch offline.',
  },
  withdraw: {
    action: 'Zurückziehen',
    title: 'Diesen Antrag zurückziehen?',
    keep: 'Behalten',
    done: 'Antrag zurückgezogen.',
  },
  form: {
    title: 'Neuer Antrag',
    correctTitle: 'Antrag korrigieren',
    type: 'Art',
    start: 'Erster Tag',
    end: 'Letzter Tag',
    halfDay: 'Halber Tag',
    comment: 'Kommentar (optional)',
    submit: 'Antrag stellen',
    done: 'Antrag gestellt.',
    cost: 'Dieser Antrag umfasst',
    leaves: 'Danach {{year}} verfügbar',
    notCounted: 'Nicht gezählt: {{names}}',
    noAccount: 'Sonstige Abwesenheiten belasten Ihr Urlaubskonto nicht.',
    overdraft: 'Damit überziehen Sie Ihren Urlaub {{year}} um {{days}}. Sie können den Antrag trotzdem stellen.',
  },
};
