import type { AxiosAdapter } from 'axios';
import { overHttp } from '../../app/services/testing/testPhone';

export const FIXTURES = 'e2e/releases/fixtures';

/** The phone's keys hold the server's address, so a fixture names one that never changes. */
export const SERVER = 'https://time.example';

export const onTheDay = (time: string) => Date.parse(`2027-03-01T${time}:00+01:00`);
export const LATER = onTheDay('18:00');

export const networkTo =
  (url: string): AxiosAdapter =>
  (request) =>
    overHttp({ ...request, baseURL: url, url: request.url.replace(SERVER, '') });
