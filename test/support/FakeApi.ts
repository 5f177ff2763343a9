import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { EventName, SignInResult } from '@/api/generated/schema';
import type { Route } from '@/api/operationTypes';

import { CATALOG } from './books';
import { FakeAccount } from './FakeAccount';
import { FAKE_ROUTES, FakeApiError, type RouteHandler } from './fakeRoutes';

interface RecordedRequest {
  route: Route;
  path: Record<string, string>;
  query: unknown;
  body: unknown;
  header: Record<string, unknown>;
}

/** 'timeout' loses the response after the server has handled the request. */
type Failure = { status: number; code: string } | 'timeout';

const ROUTE_PATTERNS = (Object.keys(FAKE_ROUTES) as Route[]).map((route) => ({
  route,
  pattern: new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
}));

/** An in-memory API behind an axios adapter. */
export class FakeApi {
  books = [...CATALOG];
  isReachable = true;
  readonly accounts = new Map<string, FakeAccount>();
  readonly sessions = new Map<string, FakeAccount>();
  /** Maps each unused link token to its address. */
  readonly linkTokens = new Map<string, string>();
  /** Tokens of the sessions that may set a password without the current one. */
  readonly linkVerifiedSessions = new Set<string>();
  readonly eventNames: EventName[] = [];
  /** Every request that reached the server. */
  readonly requests: RecordedRequest[] = [];
  private readonly handlers: Record<Route, (context: never) => unknown> = { ...FAKE_ROUTES };
  private readonly failures = new Map<Route, Failure[]>();
  private readonly holds = new Map<Route, Promise<void>>();
  private nextId = 1;

  createAccount(email: string, { password }: { password?: string | null } = {}) {
    const account = new FakeAccount(`profile-${this.nextId++}`, email, () => this.books);
    if (password !== undefined) account.password = password;
    account.profile.has_password = account.password !== null;
    this.accounts.set(email, account);
    return account;
  }

  createSession(account: FakeAccount): SignInResult {
    const token = `session-${this.nextId++}`;
    this.sessions.set(token, account);
    return { token, profile: account.profile };
  }

  createLinkToken(email: string) {
    const token = `link-token-${this.nextId++}`.padEnd(43, '_');
    this.linkTokens.set(token, email);
    return token;
  }

  getRequests(route: Route) {
    return this.requests.filter((request) => request.route === route);
  }

  setHandler<R extends Route>(route: R, handler: RouteHandler<R>) {
    this.handlers[route] = handler;
  }

  failNextRequest(route: Route, failure: Failure) {
    this.failures.set(route, [...(this.failures.get(route) ?? []), failure]);
  }

  /** The server handles requests to `route`, but they get no response until the result is called. */
  holdResponses(route: Route) {
    let release: () => void;
    this.holds.set(route, new Promise((resolve) => (release = resolve)));
    return () => {
      this.holds.delete(route);
      release();
    };
  }

  readonly adapter: AxiosAdapter = async (config) => {
    await new Promise((resolve) => setImmediate(resolve));
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const request = parseRequest(config);
    this.requests.push(request);
    const failure = this.failures.get(request.route)?.shift();
    const { status, body } = this.handleRequest(request, failure);
    const data = JSON.parse(JSON.stringify(body ?? '')) as unknown;
    await this.holds.get(request.route);

    if (failure === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    const response = { status, statusText: '', data, headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };

  private handleRequest(request: RecordedRequest, failure: Failure | undefined) {
    const token = (request.header.Authorization as string | undefined)?.replace('Bearer ', '');
    const account = this.sessions.get(token ?? '');
    const isValid = account && this.accounts.get(account.profile.email) === account;
    const context = {
      ...request,
      api: this,
      token,
      get account() {
        if (!isValid) throw new FakeApiError(401, 'unauthorized');
        return account;
      },
    };
    try {
      if (typeof failure === 'object') throw new FakeApiError(failure.status, failure.code);
      return { status: 200, body: this.handlers[request.route](context as never) };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return { status: error.status, body: { code: error.code, message: error.message } };
    }
  }
}

function parseRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const target = `${config.method} ${config.url}`;
  const match = ROUTE_PATTERNS.find(({ pattern }) => pattern.test(target));
  if (!match) throw new Error(`No route matches ${target}`);
  const pathEntries = Object.entries(match.pattern.exec(target)?.groups ?? {});
  const isJson = config.headers.get('Content-Type') === 'application/json';
  return {
    route: match.route,
    path: Object.fromEntries(pathEntries.map(([name, value]) => [name, decodeURIComponent(value)])),
    query: config.params ?? {},
    body: isJson ? JSON.parse(config.data as string) : config.data,
    header: config.headers.toJSON(),
  };
}
