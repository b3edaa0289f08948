import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readCheckpoint } from '@/sync/checkpoint';
import { createTestServices } from '@test/services/createTestServices';

const COLLECTION_NAMES = [
  'ingredients',
  'standards',
  'preservatives',
  'shelf-life-rules',
  'guide',
  'chapters',
];

export const RELEASE_FILE_NAMES = readdirSync(__dirname).filter((name) => name.endsWith('.json'));

/** Returns services that hold what a release stored, and the state that the release read from it. */
export async function loadRelease(fileName) {
  const release = JSON.parse(readFileSync(path.join(__dirname, fileName), 'utf8'));
  const services = createTestServices();
  for (const [storageId, values] of Object.entries(release.storages)) {
    const storage = services.openStorage(storageId);
    Object.entries(values).forEach(([key, value]) => storage.set(key, value));
  }
  for (const [key, value] of Object.entries(release.secrets)) {
    await services.secureStore.setItem(key, value);
  }
  for (const [filePath, content] of Object.entries(release.files)) {
    await services.files.writeFile(filePath, content);
  }
  return { services, expectedState: release.expectedState };
}

/** Reads everything that the app stores, through the stores that screens use. */
export async function readAppState(runtime) {
  const user = runtime.currentUser.getState();
  const { recipes, chapterDownloads } = user;
  const summaries = recipes.getSummaries();
  const copies = Object.values(chapterDownloads.state.getState().copies);
  return {
    settings: runtime.settings.getState(),
    session: runtime.session.getState(),
    summaries,
    recipes: summaries.map(({ id }) => recipes.getRecipe(id)),
    revisions: summaries.map(({ id }) => recipes.records.read(id).revisions),
    prices: [...user.prices.getPrices().values()],
    chapters: await Promise.all(copies.map(chapterDownloads.readChapter)),
    quarantineCount: recipes.records.state.getState().quarantineCount,
    checkpoint: readCheckpoint(user.storage),
    reference: COLLECTION_NAMES.map(user.reference.getCollection),
    recipeDrafts: user.recipeDrafts.state.getState(),
    questionDraft: user.questionDraft.fields.getState(),
    questionPhoto: user.questionDraft.photo.getState(),
    editorDrafts: ['chapters/flour', 'review/question-1'].map(user.editorDrafts.getDraft),
    reading: user.reading.state.getState(),
    weighing: user.weighing.state.getState(),
    plan: user.plan.state.getState(),
  };
}
