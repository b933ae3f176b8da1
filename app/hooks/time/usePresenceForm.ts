import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import {
  blankPresence,
  editPresence,
  isOpen,
  orFault,
  presenceChangeOf,
  readEndTime,
  RuleError,
  type IsoDate,
  type Presence,
  type PresenceChange,
  type PresenceDraft,
  type PresenceForm,
} from '../../../domain';
import { confirm } from '../../context/confirm';
import { errorText, i18n } from '../../locales';
import { deletePresence, savePresence } from '../../services/timeActions';
import { useAction } from '../useAction';
import { useAttempt } from '../useAttempt';
import { useDay, useNow } from '../useClock';
import { faultResolver, fieldOf } from './formFaults';
import { useOpenPresence } from './useRuns';
import { useUndoToast } from './useUndoToast';

interface PresenceEditing {
  form: UseFormReturn<PresenceForm>;
  /** An empty end is allowed, and means "still clocked in". */
  mayStayOpen: boolean;
  /** What saving would store, or null while the form cannot be read. */
  parts: PresenceDraft[] | null;
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

/** Corrects `presence`, or adds one on `date`. */
export function usePresenceForm(presence: Presence | null, date: IsoDate, onDone: () => void): PresenceEditing {
  const [act, attempt, offerUndo] = [useAction(), useAttempt(), useUndoToast()];
  const { today, zone } = useDay();
  const now = useNow();
  const isClockedIn = useOpenPresence() !== undefined;
  const mayStayOpen = (day: IsoDate): boolean => (presence && isOpen(presence)) || (!isClockedIn && day === today);
  const changeOf = (values: PresenceForm): PresenceChange =>
    presenceChangeOf(values, presence, mayStayOpen(values.date));
  const form = useForm<PresenceForm>({
    defaultValues: { date: presence?.date ?? date, from: presence?.from ?? '', to: presence?.to ?? '' },
    resolver: faultResolver((values) => [
      orFault(() => changeOf(values)),
      values.to.trim() && orFault(() => readEndTime(values.to, 'to')),
    ]),
  });
  const [day, from, to] = useWatch({ control: form.control, name: ['date', 'from', 'to'] });
  const base = presence ?? blankPresence({ id: 'preview', userId: '', date }, zone);
  const parts = orFault(() => editPresence(base, changeOf({ date: day, from, to }), [], { now, zone }));

  const save = form.handleSubmit(async (values) => {
    try {
      const change = changeOf(values);
      if (Object.keys(change).length > 0)
        offerUndo(await act(savePresence(presence, change)), i18n.t('time.working.saved'));
      onDone();
    } catch (error) {
      form.setError(fieldOf(error, ['date', 'from', 'to']), { message: errorText(error) });
    }
  });

  async function remove(): Promise<void> {
    const question = { title: i18n.t('time.working.deleteQuestion'), confirmLabel: i18n.t('common.delete') };
    if (!presence || !(await confirm({ ...question, tone: 'red', icon: 'trash-outline' }))) return;
    const performed = await attempt(deletePresence(presence));
    if (!performed) return;
    offerUndo(performed, i18n.t('time.working.deleted'));
    onDone();
  }

  return { form, mayStayOpen: mayStayOpen(day), parts: parts instanceof RuleError ? null : parts, save, remove };
}
