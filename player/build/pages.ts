// Finishes the built pages: names the release and its files, and says which scripts may run.
import { createHash } from 'node:crypto';
import type { Plugin } from 'vite';
import { version } from '../package.json';

const sha256 = (text: string, encoding: 'hex' | 'base64'): string =>
  createHash('sha256').update(text).digest(encoding);

export function finishPages(base: string): Plugin {
  return {
    name: 'finish-pages',
    transformIndexHtml: {
      order: 'post',
      handler(html, { bundle = {}, path }) {
        const inline = [...html.matchAll(/<script>(.*?)<\/script>/gs)].map(
          ([, code = '']) => ` 'sha256-${sha256(code, 'base64')}'`,
        );
        const content = `script-src 'self'${inline.join('')}; object-src 'none'; base-uri 'none'`;
        const policy = `<meta http-equiv="Content-Security-Policy" content="${content}" />`;
        const page = html.replace('<title>', `${policy}\n    <title>`);
        if (path !== '/index.html') return page;

        // File names hold hashes of their contents, so the version changes with any of them.
        const files = Object.keys(bundle)
          .filter((file) => file.startsWith('assets/'))
          .map((file) => base + file)
          .sort();
        const release = { version: `${version}+${sha256(page + files, 'hex').slice(0, 7)}`, files };
        const json = `<script id="release" type="application/json">${JSON.stringify(release)}</script>`;
        return page.replace('</head>', `  ${json}\n  </head>`);
      },
    },
  };
}
