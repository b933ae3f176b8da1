import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { usePhotoLeftBehind } from '../../../hooks/useScanner';
import { SavedTick } from './SavedTick';

export function ReceiptEffects(): ReactElement {
  const navigation = useNavigation();
  usePhotoLeftBehind(useCallback((id) => navigation.navigate('Receipt', { id }), [navigation]));
  return <SavedTick />;
}
