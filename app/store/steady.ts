import { shallow } from 'zustand/vanilla/shallow';

/**
 * Makes `read` run once for each view, and give its previous result again while that holds the same items.
 * So a write, its reply and the pull after it redraw only the screens whose records they changed.
 */
export function steady<View, T>(read: (view: View) => T): (view: View) => T {
  let last: { view: View; result: T } | undefined;
  return (view) => {
    if (last && last.view === view) return last.result;
    const result = read(view);
    last = { view, result: last && shallow(last.result, result) ? last.result : result };
    return last.result;
  };
}
