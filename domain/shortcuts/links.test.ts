import fc from 'fast-check';
import { RuleError } from '../faults';
import { isRepeatOf, readShortcutLink, SHORTCUT_ACTIONS, shortcutPath } from './links';

const SEEDED = { seed: 12, numRuns: 2_000 };
const refusal = (code) => expect.objectContaining({ code });

test.each([
  'tth://shortcut/toggle-clock?key=K',
  'https://time.example.com/app/shortcut/toggle-clock?key=K',
  ' TTH://Shortcut/Toggle-Clock/?key=K\n',
  'tth:///shortcut/toggle-clock?key=K%0A',
  'tth://shortcut/toggle-clock?at=08:00&user=someone&key=K#top',
])('%j is Toggle clock with its key', (url) => {
  expect(readShortcutLink(url)).toEqual({ shortcut: { action: 'toggle-clock' }, key: 'K' });
});

test('an empty key is no key', () => {
  expect(readShortcutLink('tth://shortcut/clock-in?key=').key).toBeNull();
});

test.each(['tth://balance', 'tth://shortcuts', 'https://example.com/app/shortcuts', 'other://shortcut/clock-in', ''])(
  '%j is not meant as a shortcut',
  (url) => expect(readShortcutLink(url)).toBeNull(),
);

test.each([
  ['tth://shortcut', 'unknown_shortcut'],
  ['tth://shortcut/constructor', 'unknown_shortcut'],
  ['tth://shortcut/clock-in/now', 'unknown_shortcut'],
  ['tth://shortcut/start-timer?project=&key=K', 'shortcut_without_project'],
])('%j is refused as %s', (url, code) => {
  expect(() => readShortcutLink(url)).toThrow(refusal(code));
});

test('every link that the app writes reads back the same', () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1 }).filter((value) => value.trim() === value);
  const shortcuts = fc
    .tuple(fc.constantFrom(...SHORTCUT_ACTIONS), text, fc.option(text, { nil: undefined }))
    .map(([action, projectId, taskId]) => (action === 'start-timer' ? { action, projectId, taskId } : { action }));
  fc.assert(
    fc.property(fc.constantFrom('tth://', 'http://localhost:3000/app/'), shortcuts, text, (base, shortcut, key) => {
      expect(readShortcutLink(base + shortcutPath(shortcut, key))).toEqual({ shortcut, key });
    }),
    SEEDED,
  );
});

test('a mangled link gives the action that it names or a clear refusal, never a crash', () => {
  const piece = fc.oneof(
    fc.constantFrom(...SHORTCUT_ACTIONS, '/', '?', '&', '#', '%', '%E0%A4', 'key=', 'project=', '__proto__='),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), (pieces) => {
      const url = `tth://shortcut/${pieces.join('')}`;
      let link;
      try {
        link = readShortcutLink(url);
      } catch (error) {
        seen.add('refused');
        return error instanceof RuleError;
      }
      seen.add('read');
      return url.toLowerCase().startsWith(`tth://shortcut/${link.shortcut.action}`);
    }),
    SEEDED,
  );
  expect([...seen].sort()).toEqual(['read', 'refused']);
});

test('only the same shortcut within five seconds is a repeat, also after the clock is set back', () => {
  const last = { path: 'shortcut/toggle-clock', at: 100_000 };
  const repeats = (at, path = last.path) => isRepeatOf(last, { path, at });
  expect([repeats(104_999), repeats(105_000), repeats(40_000), repeats(100_001, 'shortcut/stop-timer')]).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
