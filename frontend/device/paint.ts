/** Runs once the frame that is being prepared has been drawn. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}

/**
 * The first screen is drawn from the cache before the HTTP client, the schemas and the forms even
 * load. A timer marks its end, since a page opened in the background gets no frames.
 */
export const firstScreenDrawn = new Promise((resolve) => setTimeout(resolve));
