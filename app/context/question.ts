import { create } from 'zustand';

export interface OpenQuestion<Request, Answer> {
  request: Request;
  answer: (answer: Answer) => void;
}

interface Questions<Request, Answer> {
  ask: (request: Request) => Promise<Answer>;
  /** For the one component that shows the question. */
  useOpen: () => OpenQuestion<Request, Answer> | null;
  dismiss: () => void;
}

/** A dialog that code can await. A new question dismisses the one that is open. */
export function createQuestions<Request, Answer>(dismissed: Answer): Questions<Request, Answer> {
  const useStore = create<{ open: OpenQuestion<Request, Answer> | null }>(() => ({ open: null }));
  const dismiss = (): void => useStore.getState().open?.answer(dismissed);
  return {
    dismiss,
    useOpen: () => useStore((state) => state.open),
    ask: (request) =>
      new Promise((resolve) => {
        dismiss();
        const answer = (value: Answer): void => {
          useStore.setState({ open: null });
          resolve(value);
        };
        useStore.setState({ open: { request, answer } });
      }),
  };
}
