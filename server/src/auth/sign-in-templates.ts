import escapeHtml from 'escape-html';

import type { MailMessage } from '../mail/mail.service.js';

export const LINK_LIFETIME_MINUTES = 15;

export function createSignInMail(email: string, link: string): MailMessage {
  const instruction = `Open this link on your phone to sign in. It works once, for ${LINK_LIFETIME_MINUTES} minutes.`;
  const footnote = "If you didn't ask for it, you can ignore this email.";
  return {
    to: email,
    subject: 'Your Tercet sign-in link',
    text: `${instruction}\n\n${link}\n\n${footnote}\n`,
    html: renderCard({
      heading: 'Sign in to Tercet',
      instruction,
      action: 'Sign in',
      link,
      footnote,
    }),
  };
}

/** The page behind the emailed link. It only hands `token` to the app. */
export function renderSignInPage(token: string): string {
  return renderCard({
    heading: 'Almost there',
    instruction: 'Continue in the app to finish signing in.',
    action: 'Open Tercet',
    link: `tercet://sign-in?token=${encodeURIComponent(token)}`,
    footnote: "Not on your phone? Copy this page's address and paste it into the app.",
  });
}

type CardContent = Record<'heading' | 'instruction' | 'action' | 'link' | 'footnote', string>;

// Styles are inline because mail clients drop style sheets.
function renderCard({ heading, instruction, action, link, footnote }: CardContent): string {
  const spines = ['#BC88F4', '#36CAF1', '#F9AD26'].map(
    (color) =>
      `<span style="display:inline-block;width:10px;height:32px;margin:0 2px;border-radius:3px;background:${color}"></span>`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tercet</title>
</head>
<body style="margin:0;padding:64px 20px;background:#09090B;font-family:system-ui,sans-serif">
<div style="max-width:360px;margin:0 auto;padding:32px 24px;border:1px solid #27272B;border-radius:20px;background:#0E0E11;text-align:center">
${spines.join('')}
<h1 style="margin:16px 0 8px;color:#F2F2F2;font-size:24px">${escapeHtml(heading)}</h1>
<p style="margin:0 0 24px;color:#A1A1AA;line-height:22px">${escapeHtml(instruction)}</p>
<a href="${escapeHtml(link)}" style="display:block;padding:16px;border-radius:16px;background:#8852E0;color:#FFFFFF;font-weight:600;text-decoration:none">${escapeHtml(action)}</a>
<p style="margin:24px 0 0;color:#A1A1AA;font-size:13px;line-height:18px">${escapeHtml(footnote)}</p>
</div>
</body>
</html>`;
}
