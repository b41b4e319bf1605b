// Finds text that PDFium draws as nothing: the PDF leaves out its font, and PDFium's own lack it.
import type { Pdfium } from './pdfium';

const TEXT_OBJECT = 1;
const FORM_OBJECT = 5;
const STROKED = 1;
const INVISIBLE = 3;
/** Every stand-in font has ASCII, and the rest of these leave no mark. */
const NEVER_MISSING = /[\p{ASCII}\s\p{Cc}\p{Cf}]/u;

function* textObjects(pdfium: Pdfium, parent: number, type: 'Page' | 'FormObj'): Iterable<number> {
  for (let at = 0; at < pdfium[`_FPDF${type}_CountObjects`](parent); at++) {
    const object = pdfium[`_FPDF${type}_GetObject`](parent, at);
    const kind = pdfium._FPDFPageObj_GetType(object);
    if (kind === TEXT_OBJECT) yield object;
    if (kind === FORM_OBJECT) yield* textObjects(pdfium, object, 'FormObj');
  }
}

/** A Type 3 font draws its own shapes, so it is neither embedded nor given a stand-in. */
function isStandIn(pdfium: Pdfium, font: number): boolean {
  if (pdfium._FPDFFont_GetIsEmbedded(font)) return false;
  const length = pdfium.wasmExports.malloc(4);
  pdfium._FPDFFont_GetFontData(font, 0, 0, length);
  const hasFace = pdfium.HEAPU32[length >>> 2] !== 0;
  pdfium.wasmExports.free(length);
  return hasFace;
}

/** Alters the page, so it has to be drawn first. */
export function undrawableText(pdfium: Pdfium, page: number): string {
  const fonts = new Map<number, number>();
  for (const object of textObjects(pdfium, page, 'Page')) {
    const font = pdfium._FPDFTextObj_GetFont(object);
    // Scanners lay the text that they recognise, unseen, over the picture.
    const unseen = pdfium._FPDFTextObj_GetTextRenderMode(object) === INVISIBLE;
    if (unseen || !isStandIn(pdfium, font)) continue;
    fonts.set(object, font);
    // Extraction skips a run with no width, as a lone missing character has. An outline gives it one.
    pdfium._FPDFTextObj_SetTextRenderMode(object, STROKED);
    pdfium._FPDFPageObj_SetStrokeWidth(object, 1);
    pdfium._FPDFPageObj_Transform(object, 1, 0, 0, 1, 0, 0);
  }
  if (fonts.size === 0) return '';

  const text = pdfium._FPDFText_LoadPage(page);
  let missing = '';
  for (let at = 0; at < pdfium._FPDFText_CountChars(text); at++) {
    const font = fonts.get(pdfium._FPDFText_GetTextObject(text, at));
    const code = pdfium._FPDFText_GetUnicode(text, at);
    const character = String.fromCharCode(code);
    if (!font || NEVER_MISSING.test(character)) continue;
    if (!pdfium._FPDFFont_GetGlyphPath(font, code, 12)) missing += character;
  }
  pdfium._FPDFText_ClosePage(text);
  return missing;
}
