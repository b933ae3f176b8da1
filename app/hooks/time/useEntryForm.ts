import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  entryChangeOf,
  entryFormFaults,
  entryFormOf,
  recordsIn,
  type EntryDraft,
  type EntryForm,
} from '../../../domain';
import { errorText } from '../../locales';
import { currentMoment } from '../../platform/moment';
import { addEntry, changeEntry } from '../../services/timeActions';
import { useAction, type Performed } from '../useAction';
import { useDay } from '../useClock';
import { faultResolver, fieldOf } from './formFaults';

export interface Saved {
  entry: EntryDraft;
  /** Null where nothing had changed. */
  performed: Performed | null;
}

const TIME_FIELDS = {
  duration: ['seconds', 'date'],
  span: ['seconds', 'startTime', 'endTime', 'date'],
  running: ['startTime'],
} as const;

/** The editor's form. `initial` is the entry as it was opened; a later version from a sync does not disturb the typing. */
export function useEntryForm(
  initial: EntryDraft,
  isNew: boolean,
): { form: UseFormReturn<EntryForm>; base: EntryDraft; save: () => Promise<Saved | null> } {
  const act = useAction();
  const { zone } = useDay();
  const [{ base, opened }, setStart] = useState(() => ({ base: initial, opened: entryFormOf(initial, zone) }));
  const compared = isNew ? null : opened;
  const form = useForm<EntryForm>({
    defaultValues: opened,
    resolver: faultResolver((values) => entryFormFaults(values, compared, base, currentMoment())),
  });
  const isSaving = useRef(false);

  async function store(values: EntryForm): Promise<Saved | null> {
    try {
      const change = entryChangeOf(values, compared, base, currentMoment());
      if (Object.keys(change).length === 0) return { entry: base, performed: null };
      const performed = await act(
        isNew ? addEntry(values, { ...change, date: values.date }) : changeEntry(base, change),
      );
      const [entry = base] = recordsIn('time-entries', performed.writes);
      return { entry, performed };
    } catch (error) {
      const field = fieldOf(error, [...TIME_FIELDS[values.mode], 'projectId', 'taskId', 'description']);
      form.setError(
        field === 'seconds' && values.mode === 'span' ? 'endTime' : field,
        { message: errorText(error) },
        { shouldFocus: true },
      );
      return null;
    }
  }

  async function save(): Promise<Saved | null> {
    // A second tap on Save must not book the time twice.
    if (isSaving.current) return null;
    isSaving.current = true;
    const outcome: { saved: Saved | null } = { saved: null };
    await form.handleSubmit(async (values) => void (outcome.saved = await store(values)))();
    const { saved } = outcome;
    isSaving.current = isNew && saved !== null;
    if (saved?.performed && !isNew) {
      const reopened = entryFormOf(saved.entry, zone);
      setStart({ base: saved.entry, opened: reopened });
      form.reset(reopened);
    }
    return saved;
  }

  return { form, base, save };
}
