import { useNavigation } from '@react-navigation/native';
import { useScanner, type PhotoSource } from '../../hooks/useScanner';

/** Opens the camera or the library, and then the form. */
export function useScan(): (source: PhotoSource) => Promise<void> {
  const navigation = useNavigation();
  const scan = useScanner();
  return async (source) => {
    const id = await scan(source);
    if (id) navigation.navigate('Receipt', { id });
  };
}
