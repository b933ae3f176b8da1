import { ApiClient } from '../../app/services/apiClient';
import { ConfirmedRecords } from '../../app/store/confirmedRecords';
import { Outbox } from '../../app/store/outbox';
import { simulate } from './simulate';

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);
/** Each of these once found a rare fault. */
const HARD_SEEDS = [2461, 2815, 2887];

afterEach(() => vi.restoreAllMocks());

it.each([...SEEDS, ...HARD_SEEDS])('loses nothing with seed %i', async (seed) => {
  expect((await simulate(seed)).failure).toBeUndefined();
});

const PLANTED_BUGS = {
  'a conflict that is not shown': () => vi.spyOn(Outbox.prototype, 'addConflict').mockResolvedValue(),
  'a lost request taken as stored': () => {
    const { push } = ApiClient.prototype;
    vi.spyOn(ApiClient.prototype, 'push').mockImplementation(function (resource, record, baseVersion) {
      return push.call(this, resource, record, baseVersion).catch(() => record);
    });
  },
  'a long page that is cut short': () => {
    const { acceptPage } = ConfirmedRecords.prototype;
    vi.spyOn(ConfirmedRecords.prototype, 'acceptPage').mockImplementation(function (page, since) {
      return acceptPage.call(this, { ...page, items: page.items.slice(0, 25) }, since);
    });
  },
};

it.each(Object.keys(PLANTED_BUGS))('finds a planted bug: %s', async (bug) => {
  PLANTED_BUGS[bug]();
  let failure;
  for (const seed of SEEDS) failure ??= (await simulate(seed)).failure;
  expect(failure?.message).toMatch(/ lost | differs| another total/);
});
