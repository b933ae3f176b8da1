import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blankEntry, monthOf, workOn, type EntryDraft } from '../../../domain';
import { EmptyState, Loading, Screen } from '../../components';
import { useWorkChoices } from '../../hooks/time/useWork';
import { useDay } from '../../hooks/useClock';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/feature';
import { EntryEditor } from './components/EntryEditor';

type Params = NonNullable<ScreenProps<'EntryEditor'>['route']['params']>;

const NO_WORK = { projectId: '', taskId: '', description: '', billable: false };

/** The entry to edit, or a new one on the latest work. Null if it is gone, undefined while it loads. */
function useEntryToEdit({ id, date, seconds = 0 }: Params): EntryDraft | null | undefined {
  const { today } = useDay();
  const choices = useWorkChoices();
  // With its month at hand, the entry is found without reading the history.
  const month = useRecords('time-entries', [monthOf(date ?? today)]);
  const stored = useRecord('time-entries', month && id);
  if (!month || !choices) return undefined;
  if (id) return stored?.deleted ? null : stored;
  const [latest] = choices.recent;
  return {
    ...blankEntry(latest ? workOn(latest.task) : NO_WORK, { id: '', userId: '', date: date ?? today }),
    seconds,
  };
}

function EditorFor(params: Params): ReactElement {
  const { t } = useTranslation();
  const entry = useEntryToEdit(params);
  // Once open, the form stays, whatever a sync does to its entry.
  const [opened, setOpened] = useState(entry);
  if (entry && !opened) setOpened(entry);
  if (opened) return <EntryEditor initial={opened} isNew={!params.id} />;
  return (
    <Screen title={t(params.id ? 'time.editor.edit' : 'time.editor.new')}>
      {entry === null ? <EmptyState icon="trash-outline" title={t('time.editor.gone')} /> : <Loading />}
    </Screen>
  );
}

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>): ReactElement {
  return <EditorFor key={route.params?.id} {...route.params} />;
}
