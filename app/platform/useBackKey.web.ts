import { useEffect, useEffectEvent } from 'react';

export function useBackKey(enabled: boolean, onBack: () => void): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => event.key === 'Escape' && onBack());
  useEffect(() => {
    if (!enabled) return;
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [enabled]);
}
