const PATIENCE_MS = 15_000;

export interface StallWatch {
  /** Says that bytes have moved, and how long the next ones may take. */
  moved: (patienceMs?: number) => void;
  stop: () => void;
}

/** The time limit of a transfer: any length will do while it makes progress. */
export function watchForStall(onStall: () => void): StallWatch {
  let timer = setTimeout(onStall, PATIENCE_MS);
  let stopped = false;
  return {
    moved(patienceMs = PATIENCE_MS) {
      clearTimeout(timer);
      if (!stopped) timer = setTimeout(onStall, patienceMs);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
