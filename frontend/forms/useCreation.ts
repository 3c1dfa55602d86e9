import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CallError } from '@/data/call-error';
import { newId } from '@/device/ids';
import { t } from '@/locales';
import { changedFields, isEmpty } from './changed-fields';

interface CreationOptions<Valid, Saved> {
  create: (body: Valid & { id: string }) => Promise<Saved>;
  valuesOf: (saved: Saved) => Partial<Valid>;
  /** Corrects what an earlier try made. Answer `undefined` for changes that cannot be made. */
  amend?: (saved: Saved, changes: Partial<Valid>) => Promise<Saved> | undefined;
  /** Takes back what an earlier try made, so that the corrected record can replace it. */
  withdraw?: (saved: Saved) => Promise<unknown>;
}

interface Creation<Valid, Saved> {
  save: (valid: Valid) => Promise<Saved>;
  /** The next save is another record, whatever became of the tries so far. */
  startOver: () => void;
}

/**
 * Creates one record, as last typed, however many tries it takes. The tries share an id, so if one
 * arrived and only its answer was lost, the next is answered with that earlier record.
 */
export function useCreation<Valid extends FieldValues, Saved>(
  options: CreationOptions<Valid, Saved>,
): Creation<Valid, Saved> {
  const { create, valuesOf, amend, withdraw } = options;
  const pending = useRef<{ id: string; tries: Valid[] }>(undefined);

  function startOver(): void {
    pending.current = undefined;
  }

  async function correct(saved: Saved, changes: Partial<Valid>, valid: Valid): Promise<Saved> {
    const amended = await amend?.(saved, changes);
    if (amended) return amended;
    await withdraw?.(saved);
    startOver();
    if (!withdraw) throw new CallError('wrong_state', t('forms.earlierSaved'));
    return save(valid);
  }

  async function save(valid: Valid): Promise<Saved> {
    const { id, tries } = (pending.current ??= { id: newId(), tries: [] });
    const retyped: Partial<Valid> = {};
    tries.forEach((earlier) => Object.assign(retyped, changedFields(earlier, valid)));
    tries.push(valid);

    const saved = await create({ ...valid, id });
    // Only the answer tells whether an earlier try arrived.
    const missed = changedFields<Partial<Valid>>(valuesOf(saved), retyped);
    const result = isEmpty(missed) ? saved : await correct(saved, missed, valid);
    startOver();
    return result;
  }

  return { save, startOver };
}
