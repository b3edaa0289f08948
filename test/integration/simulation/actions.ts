/**
 * What can happen to a device in one step. Each edit carries a unique marker in `method`, and
 * `history` records markers from what the user saw, independently of `replacedIds`.
 */
import { keepAllVersions, keepVersion } from '@/state/recipeConflicts';
import { SaveError } from '@/state/records/errors';
import { buildPriceContent, buildRecipeContent } from '@test/fixtures/records';

import { sendOverHttp } from '../support/client';
import { assertExpectedError } from './device';

export function createHistory() {
  return {
    savedMarkers: new Set(),
    /** Seen by the user, and then overwritten, deleted or not chosen. */
    supersededMarkers: new Set(),
    /** Chosen in a conflict, which saves the same content again. */
    keptMarkers: new Set(),
    /** Of those, the choices whose save succeeded. */
    chosenMarkers: new Set(),
    /** A choice ends only when the revision that it saved, not the original edit, is superseded. */
    supersededChoiceMarkers: new Set(),
    editRevisionIds: new Set(),
    markerCount: 0,
  };
}

export const listMarkers = (versions) => versions.flatMap(({ content }) => content?.method ?? []);
const addAll = (set, markers) => markers.forEach((marker) => set.add(marker));

function recordSuperseded(history, versions) {
  const choices = versions.filter(({ id }) => !history.editRevisionIds.has(id));
  addAll(history.supersededMarkers, listMarkers(versions));
  addAll(history.supersededChoiceMarkers, listMarkers(choices));
}

function pickRecipe({ device, random }, syncState = undefined) {
  const { recipes } = device.client;
  const summaries = recipes.getSummaries();
  const candidates = summaries.filter((summary) => !syncState || summary.syncState === syncState);
  const id = random.pick(candidates)?.id;
  return id && { ...recipes.getRecipe(id), versions: recipes.records.read(id).revisions };
}

function saveEdit({ device, history }, base) {
  const content = buildRecipeContent({ method: `edit-${++history.markerCount}` });
  const { recipes } = device.client;
  if (base) recipes.saveRecipe(base, content);
  const id = base?.id ?? recipes.createRecipe(content);
  history.editRevisionIds.add(recipes.getRecipe(id).revisionId);
  history.savedMarkers.add(content.method);
  if (base) recordSuperseded(history, [{ id: base.revisionId, content: base }]);
}

function deleteRecipe(step) {
  const recipe = pickRecipe(step);
  if (!recipe) return;
  step.device.client.recipes.deleteRecipe(recipe.id);
  recordSuperseded(step.history, recipe.versions);
}

function keepOneVersion(step) {
  const conflict = pickRecipe(step, 'conflict');
  if (!conflict) return;
  const kept = step.random.pick(conflict.versions);
  keepVersion(step.device.client.recipes.records, conflict, kept.content);
  const discarded = conflict.versions.filter(
    ({ content }) => content?.method !== kept.content?.method,
  );
  recordSuperseded(step.history, discarded);
  addAll(step.history.keptMarkers, listMarkers([kept]));
  addAll(step.history.chosenMarkers, listMarkers([kept]));
}

function keepEveryVersion(step) {
  const conflict = pickRecipe(step, 'conflict');
  if (!conflict) return;
  addAll(step.history.keptMarkers, listMarkers(conflict.versions));
  keepAllVersions(step.device.client.recipes.records, conflict, (name) => name);
  addAll(step.history.chosenMarkers, listMarkers(conflict.versions));
}

function changePrice({ device, random }) {
  const ingredientKey = random.pick(['custom:flour', 'custom:sugar']);
  const packPriceMmk = random.drawInteger(5) * 1000;
  if (packPriceMmk === 0) device.client.prices.deletePrice(ingredientKey);
  else device.client.prices.savePrice(buildPriceContent({ ingredientKey, packPriceMmk }));
}

function saveOpenedRecipe(step) {
  const { openedRecipe } = step.device;
  step.device.openedRecipe = undefined;
  if (openedRecipe) saveEdit(step, openedRecipe);
}

/** Moves the oldest exchange one step further: to the server, or back to the phone. */
async function advanceExchange({ device }, options = undefined) {
  const [exchange] = device.exchanges;
  if (exchange?.isDelivered()) await device.exchanges.shift().deliverResponse();
  else await exchange?.deliverRequest(options);
}

export async function completeSync({ device }) {
  const sync = device.client.sync.syncNow();
  let isComplete = false;
  void sync.then(() => (isComplete = true));
  while (!isComplete) {
    await advanceExchange({ device });
    await new Promise(setImmediate);
  }
}

async function repeatPush({ device, random }) {
  const config = random.pick(device.sentPushes);
  if (config) await sendOverHttp({ ...config, signal: undefined }).catch(assertExpectedError);
}

const WEIGHTED_ACTIONS = [
  [2, (step) => saveEdit(step)],
  [12, (step) => saveEdit(step, pickRecipe(step))],
  [3, (step) => (step.device.openedRecipe = pickRecipe(step))],
  [3, saveOpenedRecipe],
  [2, deleteRecipe],
  [3, keepOneVersion],
  [2, keepEveryVersion],
  [4, changePrice],
  [7, completeSync],
  [24, (step) => advanceExchange(step)],
  [3, (step) => advanceExchange(step, { isTokenExpired: true })],
  // Before delivery this loses the request, and after it the response.
  [7, ({ device }) => device.exchanges.shift()?.drop()],
  [4, repeatPush],
  [2, ({ device }) => device.skewClock()],
  [1, ({ device }) => device.restart()],
  [3, ({ device, random }) => device.crashAfterWrites(random.drawInteger(8))],
];

const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) => Array(weight).fill(action));

export async function runRandomAction(step) {
  try {
    await step.random.pick(ACTIONS)(step);
  } catch (error) {
    // The save reported its failure, so it does not count as saved.
    if (!(error instanceof SaveError)) throw error;
  }
  await new Promise(setImmediate);
  if (step.device.hasCrashed) step.device.restart();
}
