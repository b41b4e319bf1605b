// The frame of a server-drawn page, in the app's colours.
import { html, Html } from '../../platform/html';

const CURVES = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" preserveAspectRatio="none" fill="#0074a8">
<path d="M0 0H100V74Q50 124 0 74Z" opacity=".25"/><path d="M0 0H100V66Q50 116 0 66Z"/></svg>`;

const STYLE = new Html(`
:root { color-scheme: light dark; --primary: #0074a8; --on-primary: #fff; --surface: #f9fdff;
  --text: #151c22; --quiet: #465561; --outline: #6f7d89; --danger: #c0201f; }
@media (prefers-color-scheme: dark) {
  :root { --primary: #8ccdff; --on-primary: #00344e; --surface: #0f161c;
    --text: #e1e8ee; --quiet: #b3c1cd; --outline: #84929e; --danger: #ffa59c; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--surface); color: var(--text); font: 1rem/1.4 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; }
header { height: 184px; background: url("data:image/svg+xml,${encodeURIComponent(CURVES)}") 0 0 / 100% 100%; }
header svg { display: block; height: 56%; margin: auto; position: relative; top: 15%; }
@media (max-height: 639px) { header { height: 112px; } }
h1 { margin: 0 0 4px; font-size: 1.5rem; font-weight: 600; text-align: center; }
.lead { margin: 0 0 20px; color: var(--quiet); font-size: 0.875rem; text-align: center; text-wrap: balance; }
main { max-width: 440px; margin: auto; padding: 16px 24px 32px; }
label { display: block; margin-bottom: 4px; font-size: 0.875rem; font-weight: 600; }
input { width: 100%; min-height: 50px; padding: 8px 14px; border: 1px solid var(--outline); border-radius: 12px;
  background: none; color: inherit; font: inherit; }
input::placeholder { color: var(--quiet); }
input[aria-invalid='true'] { border: 2px solid var(--danger); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
.secret { position: relative; }
.secret input { padding-right: 3.75rem; }
.secret button { position: absolute; inset: 0 0 0 auto; width: 3.75rem; border: 0; border-radius: 12px;
  background: none; color: var(--primary); font: inherit; font-weight: 600; cursor: pointer; }
.fault { min-height: 20px; margin: 2px 0 4px; color: var(--danger); font-size: 0.875rem; }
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
          <svg viewBox="128 128 768 768" aria-hidden="true">
            <rect x="192" y="260" width="640" height="420" rx="56" fill="#f9fdff" />
            <path
              d="M448 376v188l164-94z"
              fill="#0074a8"
              stroke="#0074a8"
              stroke-width="28"
              stroke-linejoin="round" />
            <rect x="372" y="728" width="280" height="48" rx="24" fill="#c0e2ff" />
          </svg>
        </header>
        <main>
          <h1>${title}</h1>
          <p class="lead">${lead}</p>
          ${content}
        </main>
      </body>
    </html>`.text;
}
