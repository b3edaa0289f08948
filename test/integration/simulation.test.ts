import { runSimulation } from './simulation/runSimulation';
import { createBackend } from './support/backend';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 12);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const DEVICE_COUNT = 3;

let backend;
let apiUrl;
let accounts;

beforeAll(async () => {
  backend = await createBackend();
  apiUrl = await backend.startApi({ TRUSTED_PROXY_COUNT: '1' });
  accounts = await backend.createAccounts(SEED_COUNT, DEVICE_COUNT);
});

afterAll(() => backend.destroy());

it.each(SEEDS)('three devices converge and lose no edit with seed %i', async (seed) => {
  const tokenPairs = accounts[seed - FIRST_SEED];

  const { states, ...faults } = await runSimulation({ seed, apiUrl, tokenPairs });

  expect(faults).toEqual({ pendingKeys: [], lostEdits: [], lostChoices: [], resurrectedEdits: [] });
  expect(states).toEqual([states[0], states[0], states[0]]);
});
