import { expect } from '@playwright/test';

import { createApiClient } from './apiClient';

async function listMessages(email: string) {
  const { data } = await createApiClient().get<{ items: { text: string }[] }>('/dev/mail', {
    params: { to: email },
  });
  return data.items;
}

/** Runs `requestLink`, and returns the link in the message that it causes to be sent to `email`. */
export async function receiveSignInLink(email: string, requestLink: () => Promise<unknown>) {
  const messageCount = (await listMessages(email)).length;
  await requestLink();
  await expect.poll(() => listMessages(email)).toHaveLength(messageCount + 1);

  const [message] = await listMessages(email);
  const url = /https?:\/\/\S+token=[\w-]+/.exec(message!.text)![0];
  return { url, token: new URL(url).searchParams.get('token')! };
}
