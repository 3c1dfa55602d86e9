import type { RecordKind } from '@diwan/contract/records';
import type { Services } from './context';

/** What one process tells all of them, after its transaction commits. */
export type Signal =
  | { type: 'changed'; kind: RecordKind; id: string; sawBefore: string[] }
  | { type: 'alert'; id: string; user_id: string }
  | { type: 'sessions'; user_id: string };

// PostgreSQL caps a payload at 8,000 bytes.
const IDS_PER_SIGNAL = 150;

export function signal({ db }: Services, message: Signal): void {
  db.signal(JSON.stringify(message));
}

/** Tells open apps that a record changed: those who see it, and those in `sawBefore`. */
export function announce(
  services: Services,
  kind: RecordKind,
  id: string,
  sawBefore: string[] = [],
): void {
  signal(services, { type: 'changed', kind, id, sawBefore: sawBefore.slice(0, IDS_PER_SIGNAL) });
  if (sawBefore.length > IDS_PER_SIGNAL) {
    announce(services, kind, id, sawBefore.slice(IDS_PER_SIGNAL));
  }
}
