// Draws every content app in the player's renderer, in both orientations, onto one picture.
// Run `npm run build -- player`, then `npx tsx e2e/contactSheet.ts`.
import { fileURLToPath } from 'node:url';
import { catalogue } from '@signage/content-apps/catalogue';
import { openRenderer } from './contentApps/renderer';
import { startSamples } from './contentApps/samples';
import { LAUNCH_OPTIONS } from './support/chromium';

const PICTURE = fileURLToPath(new URL('../docs/images/content-apps.jpg', import.meta.url));
const SCREENS = [
  { width: 960, height: 540 },
  { width: 540, height: 960 },
];
const STYLE = `<style>
  body { display: grid; grid-template-columns: repeat(4, auto); gap: 28px; margin: 32px; justify-content: start; background: #dde4ea; color: #0e2233; font: 600 20px sans-serif }
  figure { margin: 0 }
  img { height: 243px; margin: 0 6px 4px 0; border-radius: 6px }
</style>`;

const { page, play, close } = await openRenderer(LAUNCH_OPTIONS);
const samples = await startSamples();
try {
  const figures = [];
  for (const app of catalogue) {
    const sample = await samples.of(app);
    let pictures = '';
    for (const screen of SCREENS) {
      await play([sample], screen);
      await page.waitForLoadState('networkidle');
      pictures += `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
    }
    figures.push(`<figure>${pictures}<figcaption>${app.name}</figcaption></figure>`);
  }
  await page.goto('about:blank');
  await page.setViewportSize({ width: 2472, height: 300 });
  await page.setContent(STYLE + figures.join(''));
  await page.screenshot({ path: PICTURE, fullPage: true, quality: 82 });
  console.log(`Drew ${figures.length} apps in ${PICTURE}`);
} finally {
  await Promise.all([close(), samples.close()]);
}
