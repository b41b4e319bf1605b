// Every mail has one shape, drawn as plain text and as HTML.
import { html } from '../html';

/** Every field is plain text. */
export type Letter = {
  to: string;
  replyTo?: string;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  /** Small print under the action. */
  note?: string;
};

const BUTTON =
  'display:inline-block;padding:12px 24px;border-radius:24px;background:#0074a8;color:#fff;font-weight:600;text-decoration:none';

export function render({ paragraphs, action, note }: Letter): { text: string; html: string } {
  const lines = [...paragraphs, action && `${action.label}:\n${action.url}`, note];
  const page = html`<div style="max-width:520px;font:16px/1.5 system-ui,sans-serif;color:#191c1e">
    ${paragraphs.map((paragraph) => html`<p style="white-space:pre-wrap">${paragraph}</p>`)}
    ${action ? html`<p><a href="${action.url}" style="${BUTTON}">${action.label}</a></p>` : ''}
    ${note ? html`<p style="font-size:14px;color:#41484d">${note}</p>` : ''}
  </div>`;
  return { text: lines.filter(Boolean).join('\n\n'), html: page.text };
}
