import { createStore } from 'zustand/vanilla';

export type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Vazgeç" unless given. */
  cancelLabel?: string;
  destructive?: boolean;
};

type Overlays = {
  toast: { message: string } | null;
  question: (Question & { answer: (agreed: boolean) => void }) | null;
};

export function createOverlayStore() {
  const store = createStore<Overlays>(() => ({ toast: null, question: null }));

  function confirm(question: Question): Promise<boolean> {
    store.getState().question?.answer(false);
    return new Promise((resolve) => {
      function answer(agreed: boolean) {
        store.setState({ question: null });
        resolve(agreed);
      }
      store.setState({ question: { ...question, answer } });
    });
  }

  return {
    ...store,
    confirm,
    showToast: (message: string) => store.setState({ toast: { message } }),
    hideToast: () => store.setState({ toast: null }),
  };
}
