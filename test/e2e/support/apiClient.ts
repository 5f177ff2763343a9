import axios from 'axios';

/** A client for the API under test. It rejects on any status other than 2xx. */
export function createApiClient(sessionToken?: string) {
  return axios.create({
    baseURL: process.env.API_URL,
    proxy: false,
    headers: {
      'X-Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone,
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
    },
  });
}
