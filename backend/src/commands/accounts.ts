import { read } from 'read';
import { loginNameSchema, parseOrRefuse } from '../../../domain';
import { withBackend } from '../config/backend';
import { storageFor } from '../config/settings';
import { checkNewPassword } from '../services/auth/passwords';
import { addPerson, findUserId, personSchema, preparePerson, updatePerson } from '../services/office/people';
import { addWorkspace, workspaceSchema } from '../services/workspaces';

/** Never an option, which other users of the machine could read in the list of processes. */
async function askForPassword(): Promise<string> {
  const given = process.env.TTH_PASSWORD;
  if (!given && !process.stdin.isTTY) throw new Error('Set TTH_PASSWORD, or run this in a terminal to be asked.');
  const password = given || (await read<string>({ prompt: 'New password: ', silent: true }));
  checkNewPassword(password);
  if (!given && password !== (await read<string>({ prompt: 'Once more: ', silent: true }))) {
    throw new Error('The two passwords differ. Nothing was changed.');
  }
  return password;
}

export async function createWorkspace(
  id: string,
  options: { name: string; email: string; data: string },
): Promise<void> {
  const workspace = parseOrRefuse(workspaceSchema, { id, name: options.name });
  const office = parseOrRefuse(personSchema, { email: options.email, name: 'Office', role: 'office' });
  const password = await askForPassword();
  await withBackend(storageFor(options.data, 'create'), async (backend) => {
    const known = await backend.db.selectFrom('workspaces').select(['id', 'is_demo']).execute();
    if (known.some((other) => other.id === workspace.id))
      throw new Error(`The workspace "${workspace.id}" exists already.`);
    const person = await preparePerson(backend, { ...office, password });
    await backend.write(async (tx) => addPerson(tx, await addWorkspace(tx, workspace), person));
    console.log(`Created the workspace "${workspace.id}". Sign in at /web/ as ${office.email}.`);
    if (known.some((other) => other.is_demo)) {
      console.error('This database also holds the demo workspace, whose password is public. Give real use its own.');
    }
  });
}

export async function resetPassword(workspaceName: string, address: string, options: { data: string }): Promise<void> {
  const workspace = { workspaceId: parseOrRefuse(loginNameSchema, workspaceName) };
  const email = parseOrRefuse(loginNameSchema, address);
  await withBackend(storageFor(options.data, 'refuse'), async (backend) => {
    const userId = await findUserId(backend.db, workspace, email);
    if (!userId) throw new Error(`There is no ${email} in the workspace "${workspace.workspaceId}".`);
    const { deleted } = await updatePerson(backend, workspace, userId, { password: await askForPassword() });
    console.log(`Changed the password of ${email} and ended their sign-ins.${deleted ? ' They are deactivated.' : ''}`);
  });
}
