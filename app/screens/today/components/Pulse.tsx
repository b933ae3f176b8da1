import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PULSE } from './pulseMotion';

/** A ring that swells out from behind its round sibling. The native driver runs it, so it costs no JavaScript. */
export function Pulse({ color }: { color: string }): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  const isStill = useReducedMotion();
  useEffect(() => {
    if (isStill) return;
    const loop = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE.ms, useNativeDriver: true, isInteraction: false }),
    );
    loop.start();
    return () => loop.stop();
  }, [phase, isStill]);
  const opacity = phase.interpolate({ inputRange: [0, 1], outputRange: [PULSE.opacity, 0] });
  const scale = phase.interpolate({ inputRange: [0, 1], outputRange: [1, PULSE.scale] });
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: 'none', borderRadius: 999, backgroundColor: color, opacity, transform: [{ scale }] },
      ]}
    />
  );
}
