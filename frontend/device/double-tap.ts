/** Two taps closer than this are one gesture. It is Android's own interval. */
export const DOUBLE_TAP_MS = 300;
