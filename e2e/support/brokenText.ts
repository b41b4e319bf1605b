// Finds what large text or a small window has broken in a view.
import type { Page } from 'playwright-core';

export function brokenText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults = new Set<string>();
    const shown = (element: Element) =>
      !element.closest('[inert], [aria-hidden="true"]') &&
      element.checkVisibility({ opacityProperty: true });

    /** The nearest box that cuts off, rather than scrolls, what is too tall for it. */
    const clipOf = (element: Element | null): DOMRect | undefined => {
      if (!element) return undefined;
      const { overflowY, webkitLineClamp } = getComputedStyle(element);
      if (overflowY === 'auto' || webkitLineClamp !== 'none') return undefined;
      return overflowY === 'hidden'
        ? element.getBoundingClientRect()
        : clipOf(element.parentElement);
    };

    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode as Text;
      const element = node.parentElement!;
      if (!shown(element) || getComputedStyle(element).whiteSpace === 'nowrap') continue;
      const clip = clipOf(element);
      // Only ordinary words: an address or a file name may have to break.
      for (const word of node.data.matchAll(/(?<=^|\s)[\p{L}\d]{1,12}(?=[.,:]?(\s|$))/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const { top, bottom, height } = range.getBoundingClientRect();
        if (range.getClientRects().length > 1 && height > 1.5 * range.getClientRects()[0]!.height)
          faults.add(`split: ${word[0]}`);
        if (clip && (bottom > clip.bottom + height / 4 || top < clip.top - height / 4))
          faults.add(`clipped: ${node.data}`);
      }
    }

    for (const element of document.querySelectorAll(
      ':is(main, [role="main"], [role="dialog"]) *',
    )) {
      const squeezed =
        element.clientHeight < 120 && element.scrollHeight > element.clientHeight + 8;
      if (squeezed && getComputedStyle(element).overflowY === 'auto' && shown(element))
        faults.add(`no room to scroll: ${element.clientHeight} high`);
    }
    return [...faults];
  });
}
