import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 24;

let last = { at: 0, x: NaN, y: NaN };

/**
 * Drops the second half of a double tap. The first has already turned the control into its opposite, or moved
 * another under the thumb, so taps are compared by place and across controls. A key press has no place.
 */
export const singleTap =
  (onPress: () => unknown) =>
  (event?: GestureResponderEvent): void => {
    // A phone stamps the touch itself, so a busy moment between the two does not pull them apart.
    const { timestamp: at = Date.now(), pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
    const isRepeat = Math.abs(at - last.at) < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_POINTS;
    if (isRepeat) return;
    last = { at, x, y };
    onPress();
  };
