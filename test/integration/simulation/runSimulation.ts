import { completeSync, createHistory, listMarkers, runRandomAction } from './actions';
import { createSimulatedDevice } from './device';
import { createRandom } from './random';

const STEP_COUNT = 120;

function readRecords({ state, read }) {
  const entries = [...state.getState().entries.values()];
  return Object.fromEntries(
    entries.map((entry) => [entry.key, { entry, revisions: read(entry.key).revisions }]),
  );
}

function readDevice({ client }) {
  return {
    recipes: readRecords(client.recipes.records),
    prices: readRecords(client.prices.records),
  };
}

/** Runs random steps on the devices of one account, lets the faults end, and reports the result. */
export async function runSimulation({ seed, apiUrl, tokenPairs }) {
  const random = createRandom(seed);
  const history = createHistory();
  // Far enough in the past that only a clock that is days ahead is clamped.
  const clock = { nowMs: Date.now() - 3_600_000 };
  const devices = [];
  for (const [index, tokenPair] of tokenPairs.entries()) {
    const address = `2001:db8::${seed % 9999}:${index}`;
    devices.push(await createSimulatedDevice({ apiUrl, tokenPair, random, address, clock }));
  }

  try {
    for (let stepNumber = 0; stepNumber < STEP_COUNT; stepNumber++) {
      clock.nowMs += 1000;
      await runRandomAction({ device: random.pick(devices), random, history });
    }
    devices.forEach((device) => device.restart());
    for (const device of [...devices, ...devices]) await completeSync({ device });
  } finally {
    devices.forEach((device) => device.stop());
  }

  const states = devices.map(readDevice);
  const { recipes, prices } = states[0];
  const finalMarkers = Object.values(recipes).flatMap(({ revisions }) => listMarkers(revisions));
  const { savedMarkers, supersededMarkers, keptMarkers } = history;
  return {
    states,
    pendingKeys: Object.values({ ...recipes, ...prices })
      .filter(({ entry }) => entry.isPending)
      .map(({ entry }) => entry.key),
    lostEdits: [...savedMarkers].filter(
      (marker) => !finalMarkers.includes(marker) && !supersededMarkers.has(marker),
    ),
    lostChoices: [...history.chosenMarkers].filter(
      (marker) => !finalMarkers.includes(marker) && !history.supersededChoiceMarkers.has(marker),
    ),
    resurrectedEdits: finalMarkers.filter(
      (marker) => supersededMarkers.has(marker) && !keptMarkers.has(marker),
    ),
  };
}
