// Checks any view for what WCAG asks and for text that runs off the side.
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { screenshot } from './browser';

export async function faultsOf(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: ['wcag2a', 'wcag2aa'],
    });
    const scrollsSideways = (node: Element | null): boolean =>
      node !== null &&
      (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const cutOff = [...document.querySelectorAll('[dir="auto"]')].filter(
      (text) =>
        !text.closest('[aria-hidden="true"]') &&
        text.getBoundingClientRect().right > document.documentElement.clientWidth + 1 &&
        !scrollsSideways(text),
    );
    return [
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
      ),
      ...cutOff.map((text) => `cut off: ${text.textContent}`),
    ];
  });
}

/** Saves a screenshot, and fails the test on any fault in the view. */
export async function audit(page: Page, name: string) {
  await screenshot(page, name);
  await expect.poll(() => faultsOf(page), { timeout: 10_000, message: name }).toEqual([]);
}
