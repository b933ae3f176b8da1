import { toInstant, type IsoDate } from '../../../domain';
import type { DateRequest } from '../../context/pickDate';

interface PickerOptions {
  mode: 'date';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, picked: Date) => void;
}

const utcNoon = (date: IsoDate): Date => new Date(`${date}T12:00:00Z`);

/** The system picker deals in instants. UTC both ways keeps the day whatever zone the phone or its engine is in. */
export const pickerOptions = ({ value, min, max }: DateRequest, onPick: (date: IsoDate) => void): PickerOptions => ({
  mode: 'date',
  value: utcNoon(value),
  minimumDate: min ? utcNoon(min) : undefined,
  maximumDate: max ? utcNoon(max) : undefined,
  timeZoneName: 'UTC',
  onValueChange: (_, picked) => onPick(toInstant(picked.getTime()).slice(0, 10)),
});
