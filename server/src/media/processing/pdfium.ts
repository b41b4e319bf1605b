// PDFium's C interface. The package's own wrapper has no way to ask about fonts.
import { PDFiumModule } from '@hyzyla/pdfium';

type Call = (...args: number[]) => number;

export type Pdfium = Record<
  | `_FPDF_${'InitLibrary' | 'LoadMemDocument' | 'GetLastError' | 'GetPageCount'}`
  | `_FPDF_${'LoadPage' | 'ClosePage' | 'GetPageWidth' | 'GetPageHeight' | 'RenderPageBitmap'}`
  | '_FPDFDOC_InitFormFillEnvironment'
  | '_FPDF_FFLDraw'
  | `_FORM_${'OnAfterLoadPage' | 'OnBeforeClosePage'}`
  | `_FPDFBitmap_${'Create' | 'FillRect' | 'GetBuffer' | 'Destroy'}`
  | `_FPDFText_${'LoadPage' | 'ClosePage' | 'CountChars' | 'GetUnicode' | 'GetTextObject'}`
  | `_FPDF${'Page' | 'FormObj'}_${'CountObjects' | 'GetObject'}`
  | `_FPDFPageObj_${'GetType' | 'SetStrokeWidth' | 'Transform'}`
  | `_FPDFTextObj_${'GetFont' | 'GetTextRenderMode' | 'SetTextRenderMode'}`
  | `_FPDFFont_${'GetIsEmbedded' | 'GetFontData' | 'GetGlyphPath'}`,
  Call
> & {
  wasmExports: { malloc: Call; free: Call };
  HEAPU8: Uint8Array<ArrayBuffer>;
  HEAPU32: Uint32Array;
};

export async function loadPdfium(): Promise<Pdfium> {
  const pdfium = await (PDFiumModule as unknown as () => Promise<Pdfium>)();
  pdfium._FPDF_InitLibrary();
  return pdfium;
}
