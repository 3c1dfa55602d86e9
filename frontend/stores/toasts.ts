import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { afterPaint } from '@/device/paint';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export const useToastShown = create<boolean>(() => false);

let waitingNews: (() => void) | undefined;
let answering = false;
let dueAnswer: (() => void) | undefined;

function show(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'snack',
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 4000,
    onShow: () => useToastShown.setState(true),
    onHide() {
      answering = false;
      useToastShown.setState(false);
      // The library is still hiding this one.
      setTimeout(() => answering || waitingNews?.());
    },
  });
}

/** Answers something that the person has just done. */
export function toast(message: string, action?: ToastAction): void {
  answering = action !== undefined;
  dueAnswer = () => {
    dueAnswer = undefined;
    show(message, action);
  };
  // What was done shows first.
  afterPaint(() => dueAnswer?.());
}

/** Tells of something that happened elsewhere. It waits for an Undo, and never takes its place. */
export function newsToast(message: string, action?: ToastAction): void {
  waitingNews = () => {
    waitingNews = undefined;
    show(message, action);
  };
  if (!answering) waitingNews();
}

export function dismissToast(): void {
  dueAnswer = undefined;
  answering = false;
  Toast.hide();
}

/** At sign-out, so that the next person reads none of it. */
export function clearToasts(): void {
  waitingNews = undefined;
  dismissToast();
}
