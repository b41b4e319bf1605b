// Draws the pages of one PDF, off the thread that answers requests.
import { readFile } from 'node:fs/promises';
import { loadPdfium } from './pdfium';
import { undrawableText } from './pdfText';
import { answerCalls } from './workerCalls';
import type { Size } from './work';
import { Refusal, damaged, scaleTo4k, scaled } from './work';

const NEEDS_PASSWORD = 4;
const UNKNOWN_SECURITY = 5;
const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;

export type DrawnPage = Size & { rgba: Uint8Array; undrawable: string };

const pdfium = await loadPdfium();
let document = 0;
let form = 0;

/** Without this, what was typed into a form's fields is not drawn. */
function openForm(): number {
  // A version number, then callbacks that only an interactive viewer needs.
  const settings = pdfium.wasmExports.malloc(256);
  pdfium.HEAPU8.fill(0, settings, settings + 256)[settings] = 1;
  return pdfium._FPDFDOC_InitFormFillEnvironment(document, settings);
}

const calls = {
  /** Gives the number of pages. */
  async open(path: string): Promise<number> {
    const file = await readFile(path);
    // PDFium would mend a cut file, and draw its missing pages blank.
    if (file.lastIndexOf('%%EOF') <= file.lastIndexOf('endobj')) throw damaged('PDF');

    const address = pdfium.wasmExports.malloc(file.length);
    pdfium.HEAPU8.set(file, address);
    document = pdfium._FPDF_LoadMemDocument(address, file.length, 0);
    if (document) {
      form = openForm();
      return pdfium._FPDF_GetPageCount(document);
    }
    if (![NEEDS_PASSWORD, UNKNOWN_SECURITY].includes(pdfium._FPDF_GetLastError())) {
      throw damaged('PDF');
    }
    throw new Refusal('This PDF needs a password. Save a copy without one and upload that.');
  },

  async draw(index: number): Promise<DrawnPage> {
    const page = pdfium._FPDF_LoadPage(document, index);
    if (!page) throw damaged('PDF');
    const points = {
      width: pdfium._FPDF_GetPageWidth(page),
      height: pdfium._FPDF_GetPageHeight(page),
    };
    const { width, height } = scaled(points, scaleTo4k(points));

    const bitmap = pdfium._FPDFBitmap_Create(width, height, 1);
    if (!bitmap) throw new Error('PDFium ran out of memory');
    pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium._FORM_OnAfterLoadPage(page, form);
    pdfium._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA);
    pdfium._FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, AS_RGBA);
    pdfium._FORM_OnBeforeClosePage(page, form);
    const start = pdfium._FPDFBitmap_GetBuffer(bitmap) >>> 0;
    const rgba = pdfium.HEAPU8.slice(start, start + width * height * 4);
    const undrawable = undrawableText(pdfium, page);

    pdfium._FPDFBitmap_Destroy(bitmap);
    pdfium._FPDF_ClosePage(page);
    return { width, height, rgba, undrawable };
  },
};
export type PdfCalls = typeof calls;

answerCalls(calls);
