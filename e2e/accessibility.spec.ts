import type {Page} from '@playwright/test';
import type axeCore from 'axe-core';
import {expect, test} from './support';
import {loadScenes, openScene, waitForRendering} from './support/scenes';

declare const axe: typeof axeCore;

const AXE_OPTIONS: axeCore.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  rules: {
    // This rule is about a browser's Tab key. A native scroll view needs no focusable content.
    'scrollable-region-focusable': {enabled: false},
    // This rule requires a label to repeat all visible text verbatim. Rows deliberately speak
    // dates in full and phone numbers digit by digit, and skip an avatar's initials.
    'label-content-name-mismatch': {enabled: false},
  },
};

async function findViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({colorScheme});
  await waitForRendering(page);
  const {violations} = await page.evaluate(
    options => axe.run(options),
    AXE_OPTIONS,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => ({
      colorScheme,
      rule: id,
      html,
      failureSummary,
    })),
  );
}

for (const {feature, scene} of loadScenes()) {
  test.describe(() => {
    test.use({hasHistory: scene.hasHistory ?? true});

    test(`${feature}/${scene.name} has no accessibility violations`, async ({
      practice,
      createApiClient,
      openApp,
    }) => {
      const page = await openScene(scene, {practice, createApiClient, openApp});
      await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});

      expect([
        ...(await findViolations(page, 'light')),
        ...(await findViolations(page, 'dark')),
      ]).toEqual([]);
    });
  });
}
