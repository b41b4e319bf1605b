// Numbers in words and figures.

const figures = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });

export const formatNumber = (value: number): string => figures.format(value);

/** "1 day", "1,200 days". */
export function counted(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export const twoDigits = (value: number): string => String(value).padStart(2, '0');
