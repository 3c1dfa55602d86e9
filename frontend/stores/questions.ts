import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ open?: Question & { answer: (yes: boolean) => void } }>(
  () => ({}),
);

/** Asks in a dialog, and resolves to whether the person agreed. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useQuestion.setState({ open: undefined });
      resolve(yes);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}
