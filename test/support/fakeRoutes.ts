import type { RequestBody, ResponseBody, Route, RouteParameters } from '@/api/operationTypes';
import type { ListName } from '@/offline/libraryWrite';

import { createBook } from './books';
import type { FakeAccount } from './FakeAccount';
import type { FakeApi } from './FakeApi';

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}

export type RouteContext<R extends Route> = Required<RouteParameters<R>> & {
  body: NonNullable<RequestBody<R>>;
  api: FakeApi;
  token: string | undefined;
  /** Reading it without a valid token answers 401. */
  account: FakeAccount;
};

export type RouteHandler<R extends Route> = (
  context: RouteContext<R>,
) => ResponseBody<R> extends undefined ? unknown : ResponseBody<R>;

const DAILY_SET_LIMIT = 3;
const PAGE_SIZE = 20;

function throwError(status: number, code: string): never {
  throw new FakeApiError(status, code);
}

function getBook(api: FakeApi, id: string) {
  return api.books.find((book) => book.id === id) ?? throwError(404, 'book_not_found');
}

function listPage<List extends ListName>(list: List, context: RouteContext<'get /saved'>) {
  const records = context.account.listRecords(list);
  const start = Number(context.query.cursor ?? 0);
  const end = start + (context.query.limit ?? 50);
  const items = records
    .slice(start, end)
    .map((record) => ({ ...record, book: getBook(context.api, record.book_id) }));
  return { items, next_cursor: end < records.length ? String(end) : null };
}

function putRecord(list: ListName, context: RouteContext<'put /saved/{book_id}'>) {
  const { account, api, path, body } = context;
  return account.putRecord(list, getBook(api, path.book_id).id, body);
}

function deleteRecord(list: ListName, context: RouteContext<'delete /saved/{book_id}'>) {
  return context.account.deleteRecord(list, context.path.book_id, context.query);
}

function createSet({ account, query: { category }, header }: RouteContext<'post /sets'>) {
  const key = header['Idempotency-Key'] ?? '';
  const earlierSet = account.setsByIdempotencyKey.get(key);
  if (earlierSet) return earlierSet;
  if (account.listRecords('history').length < 5) throwError(409, 'history_too_short');
  if (!account.profile.is_premium && account.usedSetCounts[category] >= DAILY_SET_LIMIT) {
    throwError(402, 'daily_limit_reached');
  }
  const set = account.createSet(category);
  account.usedSetCounts[category] += 1;
  if (key) account.setsByIdempotencyKey.set(key, set);
  return set;
}

export const FAKE_ROUTES: { [R in Route]: RouteHandler<R> } = {
  'get /health': () => ({ status: 'ok' }),
  'post /events': ({ api, body }) => api.eventNames.push(...body.events.map(({ name }) => name)),

  'post /auth/magic-link': ({ api, body }) => api.createLinkToken(body.email),
  'post /auth/verify': ({ api, body }) => {
    const email = api.linkTokens.get(body.token) ?? throwError(401, 'invalid_link');
    api.linkTokens.delete(body.token);
    const account = api.accounts.get(email) ?? api.createAccount(email, { password: null });
    const session = api.createSession(account);
    api.linkVerifiedSessions.add(session.token);
    return session;
  },
  'post /auth/password': ({ api, body }) => {
    const account = api.accounts.get(body.email);
    return account?.password === body.password
      ? api.createSession(account)
      : throwError(401, 'invalid_credentials');
  },
  'post /auth/signout': ({ api, token }) => api.sessions.delete(token ?? ''),

  'get /account': ({ account }) => account.profile,
  'patch /account': ({ account, body }) => Object.assign(account.profile, body),
  'delete /account': ({ api, account }) => api.accounts.delete(account.profile.email),
  'put /account/password': ({ api, account, body, token = '' }) => {
    if (body.current_password === undefined) {
      if (!api.linkVerifiedSessions.has(token)) throwError(403, 'current_password_required');
    } else if (body.current_password !== account.password) {
      throwError(403, 'incorrect_password');
    }
    account.password = body.password;
    account.profile.has_password = true;
  },
  'post /entitlements/verify': ({ account, body }) => {
    if (!body.receipt.startsWith('fake:')) throwError(422, 'invalid_receipt');
    if (body.receipt !== `fake:${account.profile.id}`) throwError(409, 'purchase_in_use');
    const premium_expires_at = '2099-01-01T00:00:00.000Z';
    return Object.assign(account.profile, { is_premium: true, premium_expires_at });
  },

  'get /books/search': ({ api, query: { q, by, page = 1 } }) => {
    const matches = api.books.filter(({ title, authors }) =>
      (by === 'author' ? authors.join() : title).toLowerCase().includes(q.toLowerCase()),
    );
    const end = page * PAGE_SIZE;
    return { items: matches.slice(end - PAGE_SIZE, end), page, has_more: end < matches.length };
  },
  'get /books/{id}': ({ api, path }) => getBook(api, path.id),
  'get /books/{id}/similar': ({ api, path }) => ({
    items: api.books.filter(({ id }) => id !== path.id).slice(0, 3),
  }),
  'post /books': ({ api, account, body }) => {
    const book = createBook(body.title, body.author, {
      owner_id: account.profile.id,
      is_fiction: body.category ? body.category === 'fiction' : null,
      categories: [],
      description: null,
      avg_rating: null,
      ratings_count: null,
    });
    api.books.push(book);
    return book;
  },
  'get /burst': ({ account, query: { category, skipped = '', excluded = '' } }) => {
    const omittedIds = `${skipped},${excluded}`.split(',');
    const books = account.listUnrecordedBooks(category);
    return { items: books.filter(({ id }) => !omittedIds.includes(id)).slice(0, PAGE_SIZE) };
  },

  'get /history': (context) => listPage('history', context),
  'get /saved': (context) => listPage('saved', context),
  'get /dismissed': (context) => listPage('dismissed', context),
  'put /history/{book_id}': (context) => putRecord('history', context),
  'put /saved/{book_id}': (context) => putRecord('saved', context),
  'put /dismissed/{book_id}': (context) => putRecord('dismissed', context),
  'delete /history/{book_id}': (context) => deleteRecord('history', context),
  'delete /saved/{book_id}': (context) => deleteRecord('saved', context),
  'delete /dismissed/{book_id}': (context) => deleteRecord('dismissed', context),

  'get /sets/active': ({ account, query: { category } }) => ({
    set: account.sets[category],
    remaining_set_count: account.profile.is_premium
      ? null
      : Math.max(0, DAILY_SET_LIMIT - account.usedSetCounts[category]),
    history_entry_count: account.listRecords('history').length,
  }),
  'post /sets': createSet,
  // A dismissal has already filled the slot if it could.
  'post /sets/{id}/slots/{slot}/replace': ({ account, path }) =>
    Object.values(account.sets).find((set) => set?.id === path.id) ??
    throwError(404, 'set_not_found'),

  // The server computes these; a test that needs content supplies it with `api.setHandler`.
  'get /taste': () => ({
    fiction: { subjects: [], authors: [] },
    nonfiction: { subjects: [], authors: [] },
  }),
  'delete /taste': ({ account }) => (account.profile.taste_reset_at = new Date().toISOString()),
  'post /imports': () => throwError(400, 'invalid_file'),
  'get /export': ({ query }) => (query.format === 'csv' ? 'Title,Author\n' : '{"history":[]}'),
};
