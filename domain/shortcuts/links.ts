import { RuleError } from '../faults';

export const SHORTCUT_ACTIONS = ['toggle-clock', 'clock-in', 'clock-out', 'start-timer', 'stop-timer'] as const;
export type ShortcutAction = (typeof SHORTCUT_ACTIONS)[number];

export type Shortcut =
  { action: Exclude<ShortcutAction, 'start-timer'> } | { action: 'start-timer'; projectId: string; taskId?: string };

export interface ShortcutLink {
  shortcut: Shortcut;
  /** Whoever knows the user's `shortcutKey` may run a shortcut without being asked. */
  key: string | null;
}

const LINK = /^(?:tth:\/*|https?:\/\/[^/]+\/app\/)shortcut(?:\/([^?#]*))?(?:\?([^#]*))?(?:#|$)/i;

/** Null for a link that is not meant as a shortcut. A time or a user in a link is never read. */
export function readShortcutLink(url: string): ShortcutLink | null {
  const match = LINK.exec(url.trim());
  if (!match) return null;
  const [, path = '', query = ''] = match;
  const name = path.toLowerCase().replace(/\/$/, '');
  const action = SHORTCUT_ACTIONS.find((known) => known === name);
  if (!action) throw new RuleError('unknown_shortcut');

  const params = new URLSearchParams(query);
  // A link pasted into an automation often keeps a space or a line break at its end.
  const param = (field: string): string | undefined => params.get(field)?.trim() || undefined;
  const key = param('key') ?? null;
  if (action !== 'start-timer') return { shortcut: { action }, key };
  const projectId = param('project');
  if (!projectId) throw new RuleError('shortcut_without_project');
  return { shortcut: { action, projectId, taskId: param('task') }, key };
}

/** What follows `tth://` on a phone, and `/app/` in a browser. */
export function shortcutPath(shortcut: Shortcut, key?: string): string {
  const target = shortcut.action === 'start-timer' ? { project: shortcut.projectId, task: shortcut.taskId } : {};
  const params = Object.entries({ ...target, key }).filter((param): param is [string, string] => !!param[1]);
  const query = new URLSearchParams(params).toString();
  return `shortcut/${shortcut.action}${query && `?${query}`}`;
}

const REPEAT_WINDOW_MS = 5_000;

export interface ShortcutRun {
  path: string;
  at: number;
}

/** A tag that is held to the phone is often read twice, which would undo a toggle. */
export const isRepeatOf = (last: ShortcutRun | undefined, run: ShortcutRun): boolean =>
  last?.path === run.path && Math.abs(run.at - last.at) < REPEAT_WINDOW_MS;
