import type {Page} from '@playwright/test';
import type axeCore from 'axe-core';
import {waitForRendering} from './scenes';

declare const axe: typeof axeCore;

const AXE_OPTIONS: axeCore.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

/**
 * axe expects a label to hold all visible text as one verbatim run. A row's label has the same
 * texts in the order in which they are best heard, and spells a phone number digit by digit.
 */
function hasEachTextInLabel(control: Element) {
  const normalize = (text: string | null) =>
    (text ?? '').toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  const label = normalize(control.ariaLabel);
  return [...control.querySelectorAll('*')]
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE)
    .every(node => label.includes(normalize(node.textContent)));
}

/** axe expects a `tabindex`, but a scroll view takes keyboard focus without one. */
function canTakeFocus(region: HTMLElement) {
  region.focus({preventScroll: true});
  return document.activeElement === region;
}

/** By rule id. An element that the rule reports must pass this check in the page instead. */
const ALTERNATIVE_CHECKS: Record<string, (element: HTMLElement) => boolean> = {
  'label-content-name-mismatch': hasEachTextInLabel,
  'scrollable-region-focusable': canTakeFocus,
};

/** The page must have loaded axe-core. */
export async function findViolations(
  page: Page,
  colorScheme: 'light' | 'dark',
) {
  await page.emulateMedia({colorScheme});
  await waitForRendering(page);
  const results = await page.evaluate(options => axe.run(options), AXE_OPTIONS);
  const violations = [];
  for (const {id: rule, nodes} of results.violations) {
    const check = ALTERNATIVE_CHECKS[rule];
    for (const {target, html, failureSummary} of nodes) {
      if (!check || !(await page.locator(String(target)).evaluate(check))) {
        violations.push({colorScheme, rule, html, failureSummary});
      }
    }
  }
  return violations;
}
