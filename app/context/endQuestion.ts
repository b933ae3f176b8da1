import { create } from 'zustand';

/** A timer or presence whose real end the user is being asked for. */
export interface EndQuestion {
  resource: 'time-entries' | 'presence';
  id: string;
}

export const useEndQuestion = create<{ question: EndQuestion | null }>(() => ({ question: null }));

/** Opens the "Forgot to stop?" sheet over any screen, or closes it. */
export const askForEnd = (question: EndQuestion | null): void => useEndQuestion.setState({ question });

/** For a tapped notification. Does nothing unless it is a reminder. */
export function askForEndOf({ forgotten, id }: Record<string, string>): void {
  if (id && (forgotten === 'time-entries' || forgotten === 'presence')) askForEnd({ resource: forgotten, id });
}
