import { setImmediate as drainPromises } from 'node:timers/promises';
import { perform, type Action } from '../../app/services/actions';
import { Refusal } from '../../app/services/http';
import { TestPhone } from '../../app/services/testing/testPhone';
import { startTestServer, type TestServer, type TestUser, type TestWorkspace } from '../../backend/testing/testServer';
import { RuleError } from '../../domain';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { Network } from './network';

// Two days before the clocks go forward, and five before a month ends.
const START = Date.parse('2027-03-26T07:00:00Z');

export class SimulatedPhone extends TestPhone {
  clockErrorMs = 0;
  offline = false;
  diskFull = false;
  writesUntilCrash = Infinity;
  signingIn = false;
  /** Runs when the next action reaches the disk, which is when it counts as done. */
  onActionStored = (_changes) => {};

  constructor(
    readonly name: string,
    world: World,
  ) {
    super();
    this.now = () => world.now + this.clockErrorMs;
    this.newId = () => world.newName(name);
    this.network = (request) => (this.offline ? Promise.reject(new Error('Offline')) : world.network.adapter(request));
    this.beforeWrite = (key, value) => {
      if ((this.writesUntilCrash -= 1) < 0) {
        world.count('crash', `${name} before writing ${key}`);
        this.writesUntilCrash = Infinity;
        this.kill();
        throw new Error('Crashed');
      }
      if (value !== undefined && this.diskFull) throw new Error('Disk full');
      if (value !== undefined && key.includes('/action/')) this.onActionStored(JSON.parse(value));
    };
  }
}

/** One employee with three phones, the office and the real server, under one clock and one seed. */
export class World {
  now = START;
  readonly dice: Dice;
  readonly network: Network;
  readonly ledger = new Ledger();
  readonly phones = ['a', 'b', 'c'].map((name) => new SimulatedPhone(name, this));
  readonly story: string[] = [];
  readonly counts: Record<string, number> = {};
  /** The width of each receipt's image, which tells the images apart after the server has re-encoded them. */
  readonly imageWidths = new Map<string, number>();
  server: TestServer;
  workspace: TestWorkspace;
  /** The employee, at a desk. */
  web: TestUser;
  work: { projectId: string; taskId: string; description: string; billable: boolean };
  private names = 0;

  constructor(seed: number) {
    this.dice = new Dice(seed);
    this.network = new Network(this.dice, (line) => this.story.push(line));
  }

  async open() {
    this.server = await startTestServer({ now: () => this.now });
    this.workspace = await this.server.createWorkspace('simulation');
    this.web = await this.workspace.addUser();
    this.work = { ...(await this.workspace.addProject()).work, description: '', billable: true };
  }

  newName = (prefix: string) => `${prefix}${(this.names += 1)}`;

  count(event: string, detail = '') {
    this.counts[event] = (this.counts[event] ?? 0) + 1;
    this.story.push(`${new Date(this.now).toISOString()} ${event} ${detail}`);
  }

  /** Lets the phones run until each waits for the network or a timer. */
  rest = () => drainPromises();

  /** Runs what a user does on a phone, and books what it stored. A refusal on the spot loses nothing. */
  async attempt(phone: SimulatedPhone, deed: () => Promise<unknown>) {
    const { store } = phone.session;
    phone.onActionStored = (changes) => {
      for (const { resource, record } of changes) {
        this.count('write', `${phone.name} ${resource} ${JSON.stringify(record)}`);
        this.ledger.saw(store.view(resource).find(record.id));
        this.ledger.wrote(resource, record, phone.name);
      }
    };
    await deed().catch((error) => {
      if (phone.isOn && !phone.diskFull && !(error instanceof RuleError || error instanceof Refusal)) throw error;
    });
  }

  act(phone: SimulatedPhone, action: Action) {
    return this.attempt(phone, () => perform(phone.session, action));
  }

  /** Does what the phone's owner would to get it working again. */
  async revive(phone: SimulatedPhone) {
    if (!phone.isOn || phone.sessions.state.getState().status === 'starting') {
      phone.signingIn = false;
      await phone.restart();
    }
    if (phone.sessions.session || phone.signingIn || !phone.isOn) return;
    phone.signingIn = true;
    const { sessions } = phone;
    void sessions
      .signIn(this.web.credentials, this.server.url)
      .catch(() => {})
      .then(() => sessions === phone.sessions && (phone.signingIn = false));
  }
}
