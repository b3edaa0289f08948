import { createTestServices } from '@test/services/createTestServices';
import { createResponse } from '@test/services/fakeApi';

import { createPublicClient } from './client';
import { fetchReferenceCollection } from './reference';

function fetchStandards(handler, etag) {
  const services = createTestServices();
  services.fakeApi.on('GET /standards', handler);
  return fetchReferenceCollection(createPublicClient(services), 'standards', etag);
}

test('returns the items with their ETag', async () => {
  const result = await fetchStandards(() => createResponse(200, [], { etag: 'W/"a"' }));

  expect(result).toEqual({ status: 'modified', items: [], etag: 'W/"a"' });
});

test('reports a matching ETag as not modified', async () => {
  const result = await fetchStandards(
    ({ headers }) => (headers['If-None-Match'] === 'W/"a"' ? createResponse(304) : []),
    'W/"a"',
  );

  expect(result).toEqual({ status: 'not_modified' });
});

test('rejects the HTML page of a captive portal', async () => {
  await expect(fetchStandards(() => '<html>Top up your balance</html>')).rejects.toThrow(
    'GET /standards did not return an array',
  );
});
