import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { fillPath, type Operation, type SampleRequest } from './operations.js';

const EDGE_STRINGS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '😀😀',
    '\u0301\u0301',
    'İß',
    'ﷺ'.repeat(100),
    'a'.repeat(3000),
  ],
  ...["'; --", '%%', '__', '\\\\', '(*', '{a,b}', '$1', '__proto__', 'constructor', '..', 'a\r\nb'],
  ...['0', '-1', '1.5', '1e400', 'NaN', '2147483648', '9007199254740993', 'true', 'null'],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2023-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  '00000000-0000-0000-0000-000000000000',
  '9999999999999_00000000-0000-0000-0000-000000000000',
];

const text = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_STRINGS), weight: 3 },
  fc.string({ unit: 'binary' }),
  fc.string(),
);

const urlComponent = fc.oneof(
  {
    arbitrary: text.map((value) => encodeURIComponent(Buffer.from(value).toString())),
    weight: 5,
  },
  fc.constantFrom('%', '%zz', '%ff%fe', '%ed%a0%80', '%c0%80', 'a/b', 'a&q[x]=1', ';', '*'),
);

const jsonValue = fc.oneof({ arbitrary: text, weight: 2 }, fc.double(), fc.jsonValue());

const HEADER_VALUES = {
  'Content-Type': [
    'application/json; charset=utf-16',
    'application/json; charset=utf-99',
    'text/csv; charset=unknown',
    'text/csv',
    'multipart/form-data',
    ';',
  ],
  'Content-Encoding': ['gzip', 'br', 'deflate', 'unknown'],
  'X-Time-Zone': ['Pacific/Kiritimati', '+25:00', '+05:30', 'constructor', '', 'ÿ'],
  'X-Forwarded-For': ['unknown', '::', 'fe80::1%eth0', '192.0.2.1:80', '0x7f.1', ','],
  'Idempotency-Key': ['', 'key', 'ÿ', 'k'.repeat(3000)],
  Authorization: ['', 'Bearer', 'Bearer ÿ', 'Basic YTpi'],
  Accept: ['', ';;', 'text/html'],
};

const header = fc.oneof(
  ...Object.entries(HEADER_VALUES).map(([name, values]) =>
    fc.constantFrom(...values).map((value) => ({ [name]: value })),
  ),
);

/** Mostly keeps `validValue`, so that a request gets past validation with one odd part. */
function mutate<T>(validValue: T, arbitrary: fc.Arbitrary<T>) {
  return fc.oneof({ arbitrary: fc.constant(validValue), weight: 2 }, arbitrary);
}

function mutateFields<T>(valid: Record<string, T>, names: string[], arbitrary: fc.Arbitrary<T>) {
  return names.length === 0
    ? fc.constant(valid)
    : fc
        .dictionary(fc.constantFrom(...names), arbitrary, { maxKeys: 2 })
        .map((fields) => ({ ...valid, ...fields }));
}

function mutateBody(body: SampleRequest['body'] = {}) {
  const wellFormedText =
    typeof body === 'string'
      ? fc
          .array(fc.tuple(text, text, mutate('4', text), mutate('read', text)), { maxLength: 3 })
          .map((rows) => body + rows.map((cells) => `"${cells.join('","')}"`).join('\n'))
      : mutateFields(body, Object.keys(body), jsonValue).map((value) => JSON.stringify(value));
  const wellFormedBytes = wellFormedText.map((value) => Buffer.from(value));
  return fc.oneof(
    { arbitrary: wellFormedBytes, weight: 10 },
    wellFormedBytes.map((bytes) => gzipSync(bytes)),
    fc.json().map((value) => Buffer.from(value)),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.constant(Buffer.from(`${'['.repeat(15_000)}${']'.repeat(15_000)}`)),
  );
}

/** Generates variations of `sample` with an odd path, query, header or body. */
export function createRequestArbitrary(operation: Operation, sample: SampleRequest) {
  const pathNames = Object.keys(sample.params).filter((name) =>
    operation.path.includes(`{${name}}`),
  );
  const path = fc
    .tuple(
      mutate(sample.params, mutateFields(sample.params, pathNames, urlComponent)),
      mutateFields(sample.query, operation.queryNames, urlComponent),
    )
    .map(([params, query]) => {
      const pairs = Object.entries(query).map((pair) => pair.join('='));
      return `${fillPath(operation.path, params)}?${pairs.join('&')}`;
    });
  const contentType = typeof sample.body === 'string' ? 'text/csv' : 'application/json';
  const body = mutateBody(sample.body);
  return fc.record({
    path,
    headers: mutate({}, header).map((headers) => ({ 'Content-Type': contentType, ...headers })),
    body: operation.hasBody ? body : mutate(Buffer.alloc(0), body),
  });
}

export const unknownPathArbitrary = fc
  .array(fc.oneof(urlComponent, fc.constantFrom('books', 'sets', 'sign-in', 'sign-in?token=')), {
    maxLength: 3,
  })
  .map((segments) => `/${segments.join('/')}`);
