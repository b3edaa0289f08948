import { advanceTime, renderApp } from './renderApp';
import { createTestServices } from './services/createTestServices';
import { addEditorRoutes } from './services/editorRoutes';

/** Opens a collection's list as an editor, or the form of `recordId`. */
export async function renderEditor(collection, initialRecords, recordId = '') {
  const services = createTestServices();
  const records = addEditorRoutes(services.fakeApi, collection, initialRecords);
  const url = ['/editor', collection, recordId].filter(Boolean).join('/');
  const app = await renderApp({ url, services, role: 'editor' });
  // react-query delivers the response from a timer of its own.
  await advanceTime(1);
  return { ...app, records };
}
