import type { APIRequestContext } from '@playwright/test';

import type { PriceContent } from '@/lib/price';
import type { RecipeContent } from '@/lib/recipe';

const BATCH_SIZE = 200;

/** Returns the change of a device that has seen no earlier revision of `key`. */
export function buildChange(key: string, content: object | null, updatedAt = new Date()) {
  const revision = { id: crypto.randomUUID(), updatedAt: updatedAt.toISOString(), content };
  return { key, baseVersion: null, revisions: [revision], replacedIds: [] };
}

export async function pushChanges(api: APIRequestContext, collection: string, changes: object[]) {
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    const data = { [collection]: changes.slice(start, start + BATCH_SIZE) };
    const body = await (await api.post('/sync/push', { data })).json();
    const rejected = body[collection].find((result: { error?: object }) => result.error);
    if (rejected) throw new Error(`The push was rejected: ${JSON.stringify(rejected.error)}`);
  }
}

/** Stores the recipes on the server, and returns their ids. */
export async function pushRecipes(api: APIRequestContext, contents: RecipeContent[]) {
  const changes = contents.map((content) => buildChange(crypto.randomUUID(), content));
  await pushChanges(api, 'recipes', changes);
  return changes.map((change) => change.key);
}

export function pushPrices(api: APIRequestContext, contents: PriceContent[]) {
  const changes = contents.map((content) => buildChange(content.ingredientKey, content));
  return pushChanges(api, 'prices', changes);
}
