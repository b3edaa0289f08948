import { createErrorResponse } from './fakeApi';

/**
 * Serves `initialRecords` at `/editor/<collection>`, and returns the live array, which a test can
 * change as a colleague would.
 */
export function addEditorRoutes(fakeApi, collection, initialRecords = []) {
  const path = `/editor/${collection}`;
  const createRecord = (values, index) => ({
    id: `record-${index + 1}`,
    order: index + 1,
    version: 1,
    archivedAt: null,
    ...values,
  });
  const records = initialRecords.map(createRecord);
  const findRecord = (id) => records.find((record) => record.id === id);
  const updateRecord = (id, changes) => ({ ...Object.assign(findRecord(id), changes) });
  const listRecords = () =>
    records.map((record) => ({ ...record })).sort((first, second) => first.order - second.order);

  fakeApi.on(`GET ${path}`, listRecords);
  fakeApi.on(`POST ${path}`, ({ body }) => {
    records.push(createRecord(body, records.length));
    return { ...records.at(-1) };
  });
  fakeApi.on(`PUT ${path}/:id`, ({ params, body }) =>
    body.version === findRecord(params.id).version
      ? updateRecord(params.id, { ...body, version: body.version + 1 })
      : createErrorResponse(409, 'stale_version'),
  );
  fakeApi.on(`PUT ${path}/order`, ({ body }) => {
    body.ids.forEach((id, index) => updateRecord(id, { order: index + 1 }));
    return listRecords();
  });
  fakeApi.on(`POST ${path}/:id/archive`, ({ params }) =>
    updateRecord(params.id, { archivedAt: '2027-01-10T03:00:00Z' }),
  );
  fakeApi.on(`POST ${path}/:id/restore`, ({ params }) =>
    updateRecord(params.id, { archivedAt: null }),
  );
  return records;
}
