import { fork } from 'node:child_process';
import { signIn } from '../../backend/testing/client';

// The phone tests replace `Date.now`.
const realNow = Date.now;

function startServerProcess(clockOffset) {
  const child = fork('e2e/support/serverProcess.ts', [String(clockOffset)], { execArgv: ['--import', 'tsx'] });
  const open = new Map();
  let calls = 0;
  child.on('message', ({ id, result, error }) =>
    error ? open.get(id).reject(new Error(error)) : open.get(id).resolve(result),
  );
  child.on('exit', () => open.forEach(({ reject }) => reject(new Error('The test server ended.'))));
  const call = (name, ...args) =>
    new Promise((resolve, reject) => {
      open.set(++calls, { resolve, reject });
      child.send({ id: calls, name, args });
    });
  return { call, close: () => void child.kill() };
}

/** The real server with one empty workspace. Its clock starts at `now`, an ISO instant, and runs on from there. */
export async function startCompany({ now } = {}) {
  let clockOffset = now ? Date.parse(now) - realNow() : 0;
  const { call, close } = startServerProcess(clockOffset);
  const { url, office } = await call('describe');

  /** Someone's credentials, their `user` record, and an `api` that acts as them on the web. */
  async function person(credentials) {
    const signedIn = await signIn(url, credentials);
    return { ...signedIn, ...credentials, list: signedIn.api.list };
  }

  const company = {
    url,
    close,
    office: await person(office),
    /** An employee with 40 hours and 25 days. `fields` are those of `POST /office/users`. */
    hire: async (fields = {}) => person(await call('hire', fields)),
    /** `(name, taskName, { customerName, billable })` gives `{ project, task, work }`; `work` spreads into an entry. */
    addProject: (...args) => call('addProject', ...args),
    now: () => realNow() + clockOffset,
    /** For the server and the devices that open after it. An open device has its own `passTime`. */
    async passTime(ms) {
      clockOffset += ms;
      await call('setClockOffset', clockOffset);
    },
    setTime: (instant) => company.passTime(Date.parse(instant) - company.now()),
  };
  return company;
}
