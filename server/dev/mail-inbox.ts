import type { NestExpressApplication } from '@nestjs/platform-express';
import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';

import type { ReceivedMail } from './smtp-receiver.js';

/** Serves received mail as a page at `/dev/inbox`, and as JSON at `/dev/mail?to=<address>`. */
export function serveMailInbox(app: NestExpressApplication, messages: ReceivedMail[]): void {
  app.use('/dev/mail', (request: Request, response: Response) => {
    response.json({ items: messages.filter(({ to }) => to === request.query.to) });
  });
  app.use('/dev/inbox', (_request: Request, response: Response) => {
    response.send(`<!doctype html>
<title>Tercet inbox</title>
<body style="max-width:640px;margin:40px auto;font-family:system-ui">
<h1>Inbox</h1>
${messages.map(renderMessage).join('') || '<p>No mail yet. Ask for a sign-in link, then reload.</p>'}`);
  });
}

function renderMessage({ to, subject, text, html }: ReceivedMail): string {
  const token = /token=([\w-]+)/.exec(text)?.[1] ?? '';
  return `<h2>${escapeHtml(subject)}</h2>
<p>To ${escapeHtml(to)} · <a href="tercet://sign-in?token=${token}">Open in the phone app</a></p>
<iframe srcdoc="${escapeHtml(`<base target="_blank">${html}`)}" width="100%" height="460" style="border:0"></iframe>`;
}
