export const auth = {
  subtitle: 'Sign in with your company account.',
  workspace: 'Workspace ID',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  server: 'Server address',
  serverHint: 'Your office knows it, for example time.example.com.',
  changeServer: 'Change server',
  signIn: 'Sign in',
  required: 'Fill in this field.',
  expired: {
    title: 'Your session has expired',
    message: 'Sign in again. Anything not yet synced is still on this device and will be sent then.',
  },
  unreadable: {
    title: 'Your data could not be opened',
    message: 'Nothing was changed. Unlock the phone, make sure that it has free space, and try again.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    synced: 'Everything is synced. Your data is removed from this device and stays on the server.',
    unsynced_one: '{{count}} change has not reached the server. If you sign out now, it is lost.',
    unsynced_other: '{{count}} changes have not reached the server. If you sign out now, they are lost.',
    discard: 'Discard and sign out',
  },
} as const;
