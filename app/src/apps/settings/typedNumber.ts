/**
 * A number typed with a decimal point or comma. Anything else comes back as text, for the schema to
 * refuse. So does "1,500", which may be one and a half or fifteen hundred, unless it must be whole.
 */
export function typedNumber(text: string, whole: boolean): number | string | undefined {
  const bare = text.replace(/\s/g, '');
  if (bare === '') return undefined;
  if (/^-?[1-9]\d{0,2}([.,]\d{3})+$/.test(bare))
    return whole ? Number(bare.replace(/[.,]/g, '')) : text;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(bare) ? Number(bare.replace(',', '.')) : text;
}
