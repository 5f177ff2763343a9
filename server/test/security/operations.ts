import type { INestApplication } from '@nestjs/common';

import { createOpenApiDocument } from '../../src/http/openapi-document.js';
import type { ReaderResources } from '../support/populated-reader.js';
import type { TestReader } from '../support/test-server.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

export type Operation = ReturnType<typeof listOperations>[number];

export interface SampleRequest {
  params: Record<string, string>;
  query: Record<string, string>;
  body?: Record<string, unknown> | string;
}

/** Lists the API's routes. Those that end the caller's session come last. */
export function listOperations(app: INestApplication) {
  const operations = Object.entries(createOpenApiDocument(app).paths).flatMap(([path, item]) =>
    METHODS.flatMap((method) => {
      const operation = item[method];
      if (!operation) {
        return [];
      }
      const queryNames = (operation.parameters ?? []).flatMap((parameter) =>
        'in' in parameter && parameter.in === 'query' ? [parameter.name] : [],
      );
      const name = `${method.toUpperCase()} ${path}`;
      return [{ name, method, path, queryNames, hasBody: operation.requestBody !== undefined }];
    }),
  );
  const getRank = ({ name }: { name: string }) =>
    ['POST /auth/signout', 'DELETE /account'].indexOf(name);
  return operations.sort((left, right) => getRank(left) - getRank(right));
}

/** Builds a valid request of `operation` that names `resources` wherever it can. */
export function buildSampleRequest(
  { name, path, queryNames, hasBody }: Operation,
  { bookId, setId, receipt }: ReaderResources,
): SampleRequest {
  const changedAt = new Date().toISOString();
  const recordWrite = { changed_at: changedAt, created_at: changedAt };
  const bodies: Record<string, SampleRequest['body']> = {
    'PATCH /account': { default_category: 'nonfiction' },
    'PUT /account/password': { password: 'new password', current_password: 'old password' },
    'POST /auth/magic-link': { email: 'sample@example.com' },
    'POST /auth/verify': { token: 'sample-token' },
    'POST /auth/password': { email: 'sample@example.com', password: 'old password' },
    'POST /books': { title: 'Field Notes', author: 'Sample Writer', category: 'fiction' },
    'POST /entitlements/verify': { store: 'app_store', receipt },
    'POST /events': { install_id: 'sample-install', events: [{ name: 'app_opened' }] },
    'POST /imports': 'Title,Author,My Rating,Exclusive Shelf\nField Guide,Sample Writer,4,read\n',
    'PUT /history/{book_id}': {
      ...recordWrite,
      kind: 'read',
      source: 'detail',
      rating: 4,
      finished_on: '2020-01-01',
    },
    'PUT /saved/{book_id}': recordWrite,
    'PUT /dismissed/{book_id}': recordWrite,
  };
  if (hasBody && !(name in bodies)) {
    throw new Error(`${name} needs a sample body`);
  }
  const query = { q: 'private', category: 'fiction', format: 'csv' };
  return {
    params: { id: path.startsWith('/sets') ? setId : bookId, book_id: bookId, slot: 'taste' },
    query: Object.fromEntries(Object.entries(query).filter(([key]) => queryNames.includes(key))),
    body: bodies[name],
  };
}

export function fillPath(path: string, params: Record<string, string>) {
  return path.replaceAll(/\{(\w+)\}/g, (_, name: string) => params[name] ?? name);
}

export function sendSampleRequest(
  api: TestReader['api'],
  operation: Operation,
  resources: ReaderResources,
) {
  const { params, query, body } = buildSampleRequest(operation, resources);
  return api[operation.method](fillPath(operation.path, params))
    .query(query)
    .type(typeof body === 'string' ? 'text/csv' : 'json')
    .send(body);
}
