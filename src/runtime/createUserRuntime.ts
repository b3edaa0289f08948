import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createAuthorizedClient } from '@/api/client';
import { createLiveUpdates, type LiveUpdates } from '@/api/liveUpdates';
import { createQueryClient } from '@/api/queryClient';
import type { QuestionScope } from '@/api/questions';
import { fetchReferenceCollection } from '@/api/reference';
import type { TokenManager } from '@/api/tokenManager';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services, Unsubscribe } from '@/services/services';
import { subscribeToResume } from '@/services/subscribeToResume';
import {
  createChapterDownloadStore,
  type ChapterDownloadStore,
} from '@/state/chapterDownloadStore';
import { createEditorDraftStore, type EditorDraftStore } from '@/state/editorDraftStore';
import { createPlanStore, type PlanStore } from '@/state/planStore';
import { createPriceStore, type PriceStore } from '@/state/priceStore';
import { createReadingStore, type ReadingStore } from '@/state/readingStore';
import { createQuestionDraftStore, type QuestionDraftStore } from '@/state/questionDraftStore';
import { createRecipeDraftStore, type RecipeDraftStore } from '@/state/recipeDraftStore';
import { createRecipeStore, type RecipeStore } from '@/state/recipeStore';
import { createReferenceStore, type ReferenceStore } from '@/state/referenceStore';
import { createWeighingStore, type WeighingStore } from '@/state/weighingStore';
import { createSyncEngine, type SyncEngine } from '@/sync/syncEngine';

import { openUserStorage } from './userStorage';

/** The stores and clients of one signed-in user. */
export interface UserRuntime {
  userId: string;
  storage: KeyValueStorage;
  tokens: TokenManager;
  api: AxiosInstance;
  queryClient: QueryClient;
  recipes: RecipeStore;
  prices: PriceStore;
  liveUpdates: LiveUpdates;
  sync: SyncEngine;
  questionDraft: QuestionDraftStore;
  reference: ReferenceStore;
  chapterDownloads: ChapterDownloadStore;
  reading: ReadingStore;
  weighing: WeighingStore;
  plan: PlanStore;
  recipeDrafts: RecipeDraftStore;
  editorDrafts: EditorDraftStore;
  /** Starts the background work, and returns the function that stops it. */
  start(): Unsubscribe;
  /** Deletes everything that this phone holds for the user. */
  wipe(): void;
}

export function createUserRuntime(
  services: Services,
  userId: string,
  tokens: TokenManager,
): UserRuntime {
  const storage = openUserStorage(services, userId);
  const api = createAuthorizedClient(services, tokens);
  const queryClient = createQueryClient();
  const recordDependencies = { storage, now: services.now, createId: services.createId };
  const recipes = createRecipeStore(recordDependencies);
  const prices = createPriceStore(recordDependencies);
  const liveUpdates = createLiveUpdates(services, tokens);
  const stores = { recipes: recipes.records, prices: prices.records };
  const sync = createSyncEngine({ api, storage, stores, services, liveUpdates });
  const chapterDownloads = createChapterDownloadStore({
    api,
    storage,
    files: services.files,
    rootDirectory: `chapters/${userId}`,
    createId: services.createId,
  });
  const reference = createReferenceStore(storage, (name, etag) =>
    fetchReferenceCollection(api, name, etag),
  );

  function invalidateScope(scope: QuestionScope): void {
    const filters = { queryKey: [scope] };
    // A first load that is still in flight may predate the event, and invalidation alone keeps it.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }

  return {
    userId,
    storage,
    tokens,
    api,
    queryClient,
    recipes,
    prices,
    liveUpdates,
    sync,
    questionDraft: createQuestionDraftStore(storage, services.createId),
    reference,
    chapterDownloads,
    reading: createReadingStore(storage),
    weighing: createWeighingStore(storage, services.now),
    plan: createPlanStore(storage),
    recipeDrafts: createRecipeDraftStore(storage),
    editorDrafts: createEditorDraftStore(storage),
    start() {
      void reference.refresh();
      void chapterDownloads.deleteUnusedFiles();
      const stopFunctions = [
        sync.start(),
        liveUpdates.start(),
        liveUpdates.subscribe('questions_changed', () => invalidateScope('questions')),
        liveUpdates.subscribe('review_changed', () => invalidateScope('review')),
        // The server can come back without any change in the phone's network.
        sync.activity.subscribe(({ failure }, previous) => {
          if (previous.failure && !failure) void reference.refresh();
        }),
        subscribeToResume(services, () => void reference.refresh()),
        subscribeToResume(services, () => void queryClient.invalidateQueries()),
        () => queryClient.clear(),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
    wipe() {
      chapterDownloads.wipe();
      storage.wipe();
      // After a failure the files stay until the next wipe, or until the system clears the cache.
      services.deleteTemporaryFiles().catch(() => undefined);
    },
  };
}
