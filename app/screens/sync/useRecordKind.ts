import { useContext } from 'react';
import type { Records, ResourceName } from '../../../domain';
import { Features, type RecordKind } from '../../navigation/feature';

export function useRecordKind<R extends ResourceName>(resource: R): RecordKind<Records[R]> | undefined {
  const kinds = useContext(Features).map(({ records = {} }) => records[resource] as RecordKind<Records[R]> | undefined);
  return kinds.find(Boolean);
}
