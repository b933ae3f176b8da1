import type { IsoDate } from '../../../domain';
import type { DateRequest } from '../../context/pickDate';
import type { FieldProps } from '../Field';

export interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Makes the date optional. In the browser build, a date that is typed only in part clears it too. */
  onClear?: () => void;
  min?: IsoDate;
  max?: IsoDate;
  disabled?: boolean;
  testID?: string;
}

export interface CalendarProps extends DateRequest {
  onChange: (date: IsoDate) => void;
}
