import type { ReactElement } from 'react';
import { PULSE } from './pulseMotion';

// React Native's Animated would run on the main thread here. The browser's own animation runs on the compositor.
function animate(ring: HTMLDivElement): () => void {
  const frames = { opacity: [PULSE.opacity, 0], transform: ['scale(1)', `scale(${PULSE.scale})`] };
  const animation = ring.animate(frames, { duration: PULSE.ms, iterations: Infinity, easing: 'ease-out' });
  return () => animation.cancel();
}

export function Pulse({ color }: { color: string }): ReactElement {
  return (
    <div
      ref={animate}
      data-testid="clock-pulse"
      className="pointer-events-none absolute inset-0 rounded-full motion-reduce:hidden"
      style={{ backgroundColor: color }}
    />
  );
}
