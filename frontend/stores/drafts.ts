import { useEffect } from 'react';
import { create } from 'zustand';
import { localData } from '@/device/local-data';
import { isSignedIn, personalKey, useSession } from './session';

export interface Draft {
  body: string;
  /** Chosen at the first try to send and kept until one succeeds, so that a retry is no new reply. */
  id?: string;
}

const blank: Draft = { body: '' };

const useDrafts = create<Partial<Record<string, Draft>>>(() => ({}));

useSession.subscribe(({ session }) => {
  if (!session) useDrafts.setState({}, true);
});

const keyOf = (userId: string, taskId: string): string => personalKey(userId, `draft.${taskId}`);

export const readDraft = (userId: string, taskId: string): Draft =>
  useDrafts.getState()[keyOf(userId, taskId)] ?? blank;

export function writeDraft(userId: string, taskId: string, changes: Partial<Draft>): void {
  // A reply that settles after sign-out must leave nothing on the device.
  if (!isSignedIn(userId)) return;
  const key = keyOf(userId, taskId);
  const draft = { ...readDraft(userId, taskId), ...changes };
  useDrafts.setState({ [key]: draft });
  const inUse = draft.body !== '' || draft.id !== undefined;
  void (inUse ? localData.setItem(key, JSON.stringify(draft)) : localData.removeItem(key));
}

/** One person's unsent reply to one task. It outlasts the screen and the app. */
export function useDraft(userId: string, taskId: string): Draft {
  const key = keyOf(userId, taskId);
  useEffect(() => {
    void localData.getItem(key).then((stored) => {
      if (stored && isSignedIn(userId)) {
        useDrafts.setState((drafts) => ({ [key]: drafts[key] ?? (JSON.parse(stored) as Draft) }));
      }
    });
  }, [key, userId]);
  return useDrafts((drafts) => drafts[key] ?? blank);
}
