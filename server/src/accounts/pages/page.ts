// The frame of a server-drawn page, in the app's colours.
import { html, Html } from '../../platform/html';

const STYLE = new Html(`
:root { color-scheme: light dark; --primary: #0074a8; --on-primary: #fff; --header: #0074a8; --surface: #f9fdff;
  --text: #151c22; --quiet: #465561; --outline: #6f7d89; --danger: #c0201f; }
@media (prefers-color-scheme: dark) {
  :root { --primary: #8ccdff; --on-primary: #00344e; --header: #004b6f; --surface: #0f161c;
    --text: #e1e8ee; --quiet: #b3c1cd; --outline: #84929e; --danger: #ffa59c; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--surface); color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
header { padding: 36px 24px 44px; border-radius: 0 0 50% 50% / 0 0 40px 40px; background: var(--header);
  color: #fff; text-align: center; }
h1 { margin: 10px 0 4px; font-size: 26px; font-weight: 600; }
header p { margin: 0; text-wrap: balance; }
main { max-width: 440px; margin: auto; padding: 24px 20px 32px; }
label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
input { width: 100%; height: 50px; padding: 0 14px; border: 1px solid var(--outline); border-radius: 12px;
  background: none; color: inherit; font: inherit; }
input[aria-invalid='true'] { border: 2px solid var(--danger); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
.secret { position: relative; }
.secret input { padding-right: 72px; }
.secret button { position: absolute; inset: 0 0 0 auto; width: 68px; border: 0; border-radius: 12px;
  background: none; color: var(--primary); font: inherit; font-weight: 600; cursor: pointer; }
.fault { min-height: 20px; margin: 2px 0 4px; color: var(--danger); font-size: 14px; }
#failure:empty { min-height: 0; }
.button { display: block; width: 100%; margin: 8px 0 12px; padding: 13px; border: 1px solid var(--primary);
  border-radius: 25px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600;
  text-align: center; text-decoration: none; cursor: pointer; }
.button:active, .button:disabled { opacity: 0.7; }
.outlined { background: none; color: var(--primary); }
.aside { margin: 0; color: var(--quiet); text-align: center; }
.aside a { display: inline-block; padding: 12px 4px; color: var(--primary); font-weight: 600; }
`);

export function page(title: string, lead: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Signage</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>
          <svg width="64" height="56" viewBox="0 0 64 56" fill="currentColor" aria-hidden="true">
            <rect
              x="2"
              y="2"
              width="60"
              height="42"
              rx="7"
              fill="none"
              stroke="currentColor"
              stroke-width="4" />
            <path d="M26 14v18l15-9z" />
            <rect x="20" y="51" width="24" height="4" rx="2" />
          </svg>
          <h1>${title}</h1>
          <p>${lead}</p>
        </header>
        <main>${content}</main>
      </body>
    </html>`.text;
}
