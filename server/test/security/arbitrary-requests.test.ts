import { once } from 'node:events';
import { type IncomingMessage, request, type RequestOptions } from 'node:http';
import { text } from 'node:stream/consumers';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { CATALOG_ROWS, populateReader } from '../support/populated-reader.js';
import { startTestServer } from '../support/test-server.js';
import { buildSampleRequest, listOperations } from './operations.js';
import { createRequestArbitrary, unknownPathArbitrary } from './request-arbitraries.js';

const { app, url, createReader, insertBooks } = await startTestServer({
  TRUSTED_PROXIES: '127.0.0.1',
});
await insertBooks(CATALOG_ROWS);

const PARAMETERS = { seed: 20_260_301, numRuns: 60 };

// node:http sends the path as it is, whereas higher-level clients normalize it.
async function expectNoServerError(options: RequestOptions, body?: Buffer) {
  const [response] = (await once(request(url, options).end(body), 'response')) as [IncomingMessage];
  const responseText = await text(response);

  expect(response.statusCode, responseText).toBeLessThan(500);
  if (Number(response.statusCode) >= 400) {
    expect(Object.keys(JSON.parse(responseText))).toEqual(['code', 'message']);
  }
}

it.each(listOperations(app))('answers $name without a server error', async (operation) => {
  const reader = await createReader();
  const sample = buildSampleRequest(operation, await populateReader(reader));
  const requests = createRequestArbitrary(operation, sample);

  await fc.assert(
    fc.asyncProperty(requests, ({ path, headers, body }) => {
      const allHeaders = {
        Authorization: `Bearer ${reader.token}`,
        'Content-Length': body.length,
        ...headers,
      };
      return expectNoServerError({ method: operation.method, path, headers: allHeaders }, body);
    }),
    PARAMETERS,
  );
});

it('answers any method and path without a server error', async () => {
  const methods = fc.constantFrom('GET', 'POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS', 'TRACE');

  await fc.assert(
    fc.asyncProperty(methods, unknownPathArbitrary, (method, path) =>
      expectNoServerError({ method, path }),
    ),
    { ...PARAMETERS, numRuns: 200 },
  );
});
