export const PULSE = { ms: 2_200, scale: 1.24, opacity: 0.45 };
