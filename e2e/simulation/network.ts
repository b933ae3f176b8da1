import { request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { overHttp } from '../../app/services/testing/testPhone';
import type { Dice } from './dice';

interface Flight {
  request: InternalAxiosRequestConfig;
  /** Set once the server has handled the request. */
  reply?: Partial<AxiosResponse>;
  answer: (reply: Partial<AxiosResponse>) => void;
  fail: (error: Error) => void;
}

const SERVER_ERROR = { status: 503, data: { code: 'server_error', message: 'Down' } };
const PORTAL = [200, 302, 403, 511].map((status) => ({ status, data: '<html>Sign in to this network</html>' }));

/** JSON skips axios's own transport, which would take a third of a run's time. */
function carry(request: InternalAxiosRequestConfig): Promise<Partial<AxiosResponse>> {
  const { baseURL, url, params, method, headers, data } = request;
  if (data instanceof FormData) return overHttp({ ...request, signal: undefined });
  return new Promise((resolve, reject) => {
    const address = `${baseURL}${url}?${new URLSearchParams(params)}`;
    httpRequest(address, { method, headers: headers.toJSON() }, async (reply) =>
      resolve({ status: reply.statusCode, data: await text(reply) }),
    )
      .on('error', reject)
      .end(data);
  });
}

/** Holds each request and each reply until the simulation moves it, so that a seed fixes their whole order. */
export class Network {
  flights: Flight[] = [];
  readonly faults: Record<string, number> = {};

  constructor(
    private readonly dice: Dice,
    private readonly log: (line: string) => void,
  ) {}

  adapter: AxiosAdapter = (request) =>
    new Promise((resolve, fail) => {
      const answer = (reply) => resolve({ headers: {}, config: request, ...reply });
      this.flights.push({ request, answer, fail });
    });

  async step(faultPercent: number) {
    const flight = this.dice.pick(this.flights);
    if (this.dice.chance(faultPercent)) return this.spoil(flight);
    if (flight.reply) return this.land(flight).answer(flight.reply);
    const { method, url, data } = flight.request;
    flight.reply = await carry(flight.request);
    if (flight.reply.status >= 500) throw new Error(`${method} ${url} answered ${flight.reply.status}`);
    if (method !== 'get') this.log(`server: ${method} ${url} ${data} => ${flight.reply.status} ${flight.reply.data}`);
  }

  private spoil(flight: Flight) {
    const faults = {
      [flight.reply ? 'lost reply' : 'lost request']: () => this.land(flight).fail(new Error('Lost')),
      // The phone gives up, yet the request may still arrive, even after its own repeat.
      timeout: () => flight.fail(new Error('Timed out')),
      '5xx': () => this.land(flight).answer(SERVER_ERROR),
      portal: () => this.land(flight).answer(this.dice.pick(PORTAL)),
    };
    const name = this.dice.pick(Object.keys(faults));
    this.log(`network: ${name} on ${flight.request.url}`);
    this.faults[name] = (this.faults[name] ?? 0) + 1;
    faults[name]();
  }

  private land(flight: Flight) {
    this.flights = this.flights.filter((each) => each !== flight);
    return flight;
  }
}
