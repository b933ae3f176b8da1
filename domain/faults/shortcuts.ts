/** Why a shortcut link did not run. The server never sends these. */
export const shortcutFaults = {
  unknown_shortcut: [404, 'The app does not know this shortcut. Copy its link again under More, Shortcuts.'],
  shortcut_without_project: [422, 'This shortcut names no project. Copy its link again under More, Shortcuts.'],
  shortcut_signed_out: [401, 'The shortcut did not run, because you are not signed in.'],
  shortcut_too_early: [409, 'The shortcut did not run, because your data is still being fetched.'],
  shortcut_repeated: [409, 'This shortcut ran a moment ago, so it did not run again.'],
} as const;
