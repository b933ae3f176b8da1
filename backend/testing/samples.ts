import { uploadedReceipt } from './images';
import { newId } from './testServer';

/** For each route of the API, an id and a body that it accepts from the office of `scene`'s workspace. */
export async function sampleRequests({ office, workspace, user, work, entry }) {
  const holiday = { date: '2027-05-06', name: 'Holiday' };
  const absence = { type: 'holiday', startDate: '2027-05-03', endDate: '2027-05-07' };
  const made = {
    users: user.id,
    projects: work.projectId,
    tasks: work.taskId,
    'public-holidays': (await office.must('post', '/office/public-holidays', holiday)).id,
    absences: (await user.api.must('post', '/absences', { id: newId(), ...absence })).id,
    receipts: (await uploadedReceipt(office, newId())).id,
  };
  const { credentials, tokens } = workspace.office;
  const contract = { from: '2027-01-01', hoursByWeekday: [8, 8, 8, 8, 8, 0, 0] };
  const bodies = {
    '/auth/login': credentials,
    '/auth/refresh': { refreshToken: tokens.refreshToken },
    '/auth/logout': { refreshToken: user.tokens.refreshToken },
    '/me/password': { currentPassword: credentials.password, newPassword: credentials.password },
    '/time-entries': entry(),
    '/presence': { id: newId(), date: '2027-03-05', from: '09:00', timeZone: 'Europe/Berlin' },
    '/absences': { id: newId(), ...absence },
    '/receipts': { id: newId(), currency: 'EUR' },
    '/messages': { id: newId(), toUserId: user.id, body: 'Hello' },
    '/todos': { id: newId(), title: 'To do' },
    '/office/users': { email: 'new@test.example', name: 'New', password: 'new-password' },
    '/office/users/:id/contracts': contract,
    '/office/projects': { name: 'New' },
    '/office/tasks': { projectId: work.projectId, name: 'New' },
    '/office/public-holidays': holiday,
    '/office/public-holidays/fill': { year: 2027, country: 'DE' },
    '/office/holiday-account': { userId: user.id, year: 2027, entitlementDays: 30 },
    '/office/todos': { userId: user.id, title: 'To do' },
  };
  return ({ method, path }) => {
    const body = bodies[path] ?? (path.startsWith('/office') ? undefined : bodies[path.replace('/:id', '')]) ?? {};
    const id = body.id ?? made[/([\w-]+)\/:id/.exec(path)?.[1]];
    if (path.includes(':id') && !id) throw new Error(`No sample for ${path}`);
    return { path: path.replace(':id', id), body: method === 'get' ? undefined : body };
  };
}
