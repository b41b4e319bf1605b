import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { finishPages } from './build/pages';

const base = '/player/';
const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  base,
  plugins: [finishPages(base)],
  esbuild: { jsx: 'automatic', jsxImportSource: 'preact' },
  build: {
    outDir: '../dist/player',
    emptyOutDir: true,
    target: ['chrome79', 'firefox78', 'safari14'],
    modulePreload: { polyfill: false },
    reportCompressedSize: false,
    rollupOptions: {
      input: {
        player: here('index.html'),
        preview: here('preview.html'),
        sw: here('src/kiosk/worker.ts'),
      },
      output: {
        entryFileNames: ({ name }) => (name === 'sw' ? 'sw.js' : 'assets/[name]-[hash].js'),
      },
    },
  },
});
