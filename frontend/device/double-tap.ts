/** Two taps closer than this are one gesture. It is Android's own interval. */
export const DOUBLE_TAP_MS = 300;

const last = { id: '', at: -Infinity };

/** A row leaves at once, so the second half of a double tap lands on the one that took its place. */
export function isStrayTap(id: string): boolean {
  const at = performance.now();
  if (id !== last.id && at - last.at < DOUBLE_TAP_MS) return true;
  Object.assign(last, { id, at });
  return false;
}
