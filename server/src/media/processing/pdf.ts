// Turns a PDF into one image for each page.
import type { MediaFile } from '@signage/core/content/programme';
import { MAX_PAGES, STILL_DURATION_S } from '@signage/core/media/rules';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import type { DrawnPage, PdfCalls } from './pdf.worker';
import { thumbnailOf } from './pictures';
import type { Processed, Work } from './work';
import { Refusal, damaged } from './work';
import { withWorker } from './workerCalls';

const PAGE_TIMEOUT_MS = 120_000;
const EMBED_FONTS = 'Export it again with its fonts embedded (PDF/A does that).';

function imageOf({ rgba, width, height }: DrawnPage): Sharp {
  return sharp(rgba, { raw: { width, height, channels: 4 } }).removeAlpha();
}

/** Missing words would mislead whoever reads the screen. A missing bullet earns only a warning. */
function checkText(undrawable: string, pageNumber: number): string | null {
  if (!undrawable) return null;
  const sample = [...new Set(undrawable)].slice(0, 8).join('');
  const cause = `on page ${pageNumber} (“${sample}”) cannot be drawn, because the PDF does not include the font. ${EMBED_FONTS}`;
  if (/[\p{L}\p{N}\p{Sc}]/u.test(undrawable)) throw new Refusal(`Text ${cause}`);
  return `Symbols ${cause}`;
}

export function processPdf(work: Work): Promise<Processed> {
  return withWorker<PdfCalls, Processed>('pdf', work.signal, PAGE_TIMEOUT_MS, async (call) => {
    const count = await call('open', work.path);
    if (count === 0) throw damaged('PDF');
    if (count > MAX_PAGES) {
      throw new Refusal(
        `This PDF has ${count} pages, and the limit is ${MAX_PAGES} pages. Split it, or export only the pages to show.`,
      );
    }

    let page: DrawnPage | null = await call('draw', 0);
    const { width, height } = page;
    await work.showThumbnail(await thumbnailOf(imageOf(page)));

    const playable: MediaFile[] = [];
    let warning: string | null = null;
    for (let number = 1; page; number++) {
      const symbols = checkText(page.undrawable, number);
      warning ??= symbols;
      // The next page is drawn while this one is encoded.
      const [image, next]: [Buffer, DrawnPage | null] = await Promise.all([
        imageOf(page).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer(),
        number < count ? call('draw', number) : null,
      ]);
      playable.push(await work.keep(image, 'image/jpeg'));
      work.report(number / count);
      page = next;
    }
    return { width, height, duration_s: STILL_DURATION_S, page_count: count, playable, warning };
  });
}
