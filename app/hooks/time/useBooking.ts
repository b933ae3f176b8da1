import { useNavigation } from '@react-navigation/native';
import { formatDuration, recordsIn, workOn, type IsoDate } from '../../../domain';
import { i18n } from '../../locales';
import { haptics } from '../../platform/haptics';
import { bookUnbooked } from '../../services/timeBooking';
import { useAttempt } from '../useAttempt';
import { singleTap } from './singleTap';
import { useUndoToast } from './useUndoToast';
import { useWorkChoices } from './useWork';

interface Booking {
  /** The work that `book` books on. Without any, `book` opens the editor. */
  work: string | undefined;
  book: ReturnType<typeof singleTap>;
  openEditor: () => void;
}

/** Books a day's unbooked `seconds` on the latest work, in one tap. Undefined while that work loads. */
export function useBooking(date: IsoDate, seconds: number): Booking | undefined {
  const navigation = useNavigation();
  const [attempt, offerUndo] = [useAttempt(), useUndoToast()];
  const choices = useWorkChoices();
  if (!choices) return undefined;
  const [latest] = choices.recent;
  const work = latest && `${latest.project.name} · ${latest.task.name}`;
  const openEditor = (): void => navigation.navigate('EntryEditor', { date, seconds });

  async function book(): Promise<void> {
    if (!latest) return openEditor();
    haptics.tap();
    const performed = await attempt(bookUnbooked(workOn(latest.task), date, seconds));
    const [entry] = recordsIn('time-entries', performed?.writes ?? []);
    if (performed && entry)
      offerUndo(performed, i18n.t('time.editor.saved', { duration: formatDuration(entry.seconds) }));
  }

  return { work, book: singleTap(book), openEditor };
}
