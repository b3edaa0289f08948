import { AxiosError } from 'axios';

import { addAuthRoutes } from './authRoutes';
import { addBookRoutes } from './bookRoutes';
import { addQuestionRoutes } from './questionRoutes';
import { addReferenceRoutes } from './referenceRoutes';
import { addSyncRoutes } from './syncRoutes';

class FakeResponse {
  constructor(status, data, headers) {
    Object.assign(this, { status, data, headers });
  }
}

export function createResponse(status, data, headers = {}) {
  return new FakeResponse(status, data, headers);
}

export function createErrorResponse(status, code, { details, headers } = {}) {
  return createResponse(status, { code, message: code, details }, headers);
}

/**
 * An axios adapter over handlers. `on('GET /chapters/:id', ({ params, query, body }) => data)`
 * adds or replaces a route; a handler returns the body of a 200, or a `createResponse` value.
 */
export function createFakeApi({ isOnline, now }) {
  const routes = [];
  const requests = [];

  function on(route, handler) {
    routes.unshift({
      pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
      handler,
    });
  }

  async function adapter(config) {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, query: config.params ?? {}, headers: config.headers };
    requests.push(request);

    const match = routes.find(({ pattern }) => pattern.test(route));
    const result = match
      ? await match.handler({ ...request, params: match.pattern.exec(route).groups })
      : createErrorResponse(404, 'not_found');
    const response = {
      ...(result instanceof FakeResponse ? result : createResponse(200, result)),
      config,
    };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
  }

  const getRequests = (route) => requests.filter((request) => request.route === route);
  const auth = addAuthRoutes(on, now);
  addBookRoutes(on);
  const questions = addQuestionRoutes(on);
  addReferenceRoutes(on);
  const sync = addSyncRoutes(on);
  return { adapter, on, getRequests, auth, questions, sync };
}
