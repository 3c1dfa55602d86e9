import { create } from 'zustand';

export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export const isOnline = (): boolean => useConnection.getState().online;

export function setOnline(online: boolean): void {
  if (online !== isOnline()) useConnection.setState({ online });
}
