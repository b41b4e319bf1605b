// The screen opens the page itself. The server only looks at whether the site allows that.
import { SourceError, type AppSource } from '../contract';
import type { Config } from './app';

export type Framing = { refused: boolean; warning?: string };

/** Where a policy has `frame-ancestors`, browsers ignore X-Frame-Options. */
function framingOf(headers: Headers): Framing {
  const policies = (headers.get('content-security-policy') ?? '').split(/[;,]/);
  const ancestors = policies
    .map((it) => it.trim().toLowerCase().split(/\s+/))
    .filter(([name]) => name === 'frame-ancestors');
  const refused = ancestors.length
    ? ancestors.some(([, ...allowed]) => allowed.every((it) => it === "'none'" || it === "'self'"))
    : /deny|sameorigin/i.test(headers.get('x-frame-options') ?? '');
  if (refused) {
    return {
      refused,
      warning:
        'This site refuses to be shown inside another page, so screens cannot show it. Use its embed link',
    };
  }
  if (ancestors.every((allowed) => allowed.includes('*'))) return { refused };
  return {
    refused,
    warning: 'This site lets only certain addresses show it. Check it on a screen',
  };
}

export default {
  async load({ url }, context) {
    try {
      return framingOf((await context.fetch(url, 'text/html')).headers);
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      return {
        refused: false,
        warning: `The server could not check this page, though a screen may reach it. ${error.message}`,
      };
    }
  },
} satisfies AppSource<Config, Framing>;
