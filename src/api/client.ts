import { onlineManager } from '@tanstack/react-query';
import axios, { CanceledError, isCancel, type AxiosRequestConfig } from 'axios';

import { endSession, getSession } from '@/auth/sessionStore';

import { getErrorStatus, isUnreachableError } from './errors';
import type { RequestBody, ResponseBody, Route, RouteParameters } from './operationTypes';

export const TRANSFER_TIMEOUT_MS = 120_000;

export const httpClient = axios.create({ timeout: 10_000 });

type RequestOptions<R extends Route> = RouteParameters<R> &
  Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'responseType' | 'onUploadProgress'> & {
    body?: RequestBody<R>;
    contentType?: string;
    /** Omits the bearer header. */
    isAnonymous?: boolean;
  };

/**
 * Sends `route` as the reader who is signed in at the time of the call. Rejects as cancelled if
 * that session has ended by the time of the response, so no result reaches another account.
 */
export async function request<R extends Route>(
  route: R,
  options: RequestOptions<R>,
): Promise<ResponseBody<R>> {
  const token = options.isAnonymous ? undefined : getSession()?.token;
  const isSessionCurrent = (): boolean => token === getSession()?.token;
  try {
    const response = await httpClient.request<ResponseBody<R>>(createConfig(route, options, token));
    onlineManager.setOnline(true);
    if (token && !isSessionCurrent()) throw new CanceledError('The session has ended');
    return response.data;
  } catch (error) {
    if (!isCancel(error)) onlineManager.setOnline(!isUnreachableError(error));
    if (token && isSessionCurrent() && getErrorStatus(error) === 401)
      endSession({ hasExpired: true });
    throw error;
  }
}

function createConfig<R extends Route>(
  route: R,
  options: RequestOptions<R>,
  token: string | undefined,
): AxiosRequestConfig {
  const [method, template = ''] = route.split(' ');
  const pathValues: Record<string, string> = options.path ?? {};
  return {
    method,
    url: template.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(pathValues[name] ?? ''),
    ),
    params: options.query,
    data: options.body,
    headers: {
      ...options.header,
      ...(options.contentType && { 'Content-Type': options.contentType }),
      ...(token && { Authorization: `Bearer ${token}` }),
      'X-Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    signal: options.signal,
    timeout: options.timeout,
    responseType: options.responseType,
    onUploadProgress: options.onUploadProgress,
  };
}
