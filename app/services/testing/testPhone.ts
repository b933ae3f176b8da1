import { randomUUID } from 'node:crypto';
import axios, { type AxiosAdapter } from 'axios';
import type { Device } from '../device';
import { SessionManager } from '../sessionManager';
import { memoryImages } from '../uploads/testing/memoryImages';

export const overHttp: AxiosAdapter = (request) => axios.getAdapter('http')({ ...request, proxy: false });

/** A phone without screens: the app's real store and services over a disk in memory, which outlives `restart`. */
export class TestPhone {
  readonly disk = {
    own: new Map<string, string>(),
    cache: new Map<string, string>(),
    secrets: new Map<string, string>(),
  };
  images = new Map<string, Uint8Array<ArrayBuffer>>();
  /** Timers never fire by themselves. */
  timers: { task: () => void; ms: number }[] = [];
  zone = 'Europe/Berlin';
  now = () => Date.now();
  newId: () => string = randomUUID;
  network = overHttp;
  /** Runs before each change to the disk, and may throw. */
  beforeWrite = (_key: string, _value?: string) => {};
  onRead = (_key: string) => {};
  private life: object | undefined;
  sessions = new SessionManager(this.powerOn());

  get session() {
    const { session } = this.sessions;
    if (!session) throw new Error('Nobody is signed in.');
    return session;
  }

  get isOn() {
    return this.life !== undefined;
  }

  /** Whatever was under way can no longer touch the disk or the network. */
  kill() {
    this.life = undefined;
    this.timers = [];
  }

  restart() {
    this.kill();
    this.sessions = new SessionManager(this.powerOn());
    return this.sessions.start();
  }

  private powerOn(): Device {
    const life = (this.life = {});
    const checkAlive = () => {
      if (this.life !== life) throw new Error('The app was killed.');
    };
    const change = (key: string, value?: string) => (checkAlive(), this.beforeWrite(key, value));
    const keyValue = (values: Map<string, string>) => ({
      getAllKeys: async () => [...values.keys()],
      getItem: async (key) => (checkAlive(), this.onRead(key), values.get(key) ?? null),
      setItem: async (key, value) => (change(key, value), void values.set(key, value)),
      removeItem: async (key) => (change(key), void values.delete(key)),
    });
    const adapter: AxiosAdapter = async (request) => (checkAlive(), this.network(request));
    const images = memoryImages({ beforeWrite: async (path) => change(path, ''), adapter });
    for (const [path, bytes] of this.images) images.disk.set(path, bytes);
    this.images = images.disk;
    return {
      storage: keyValue(this.disk.own),
      cacheStorage: keyValue(this.disk.cache),
      secrets: keyValue(this.disk.secrets),
      storageGuard: { exclusively: (task) => task(false), announceWrite() {}, onWriteElsewhere: () => () => {} },
      imageFiles: images.imageFiles,
      httpAdapter: adapter,
      moment: () => ({ now: this.now(), zone: this.zone }),
      newId: () => this.newId(),
      later: (task, ms) => {
        const timer = { task, ms };
        if (this.life === life) this.timers.push(timer);
        return () => void (this.timers = this.timers.filter((each) => each !== timer));
      },
    };
  }
}
