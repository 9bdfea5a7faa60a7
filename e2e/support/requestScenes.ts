import {expect} from '@playwright/test';
import {expectTranslation} from './assertions';
import {failRequests, holdRequests, type PathPattern} from './network';
import type {Scene} from './scenes';

/** Returns `<name>-loading` and `<name>-error` for the screen that `navigate` opens and that requests `path`. */
export function buildRequestScenes(
  path: PathPattern,
  scene: Omit<Scene, 'arrange'>,
): Scene[] {
  return [
    {
      ...scene,
      name: `${scene.name}-loading`,
      arrange: ({page}) => holdRequests(page, path),
      async navigate(context) {
        await scene.navigate(context);
        await expect(
          context.page.getByRole('progressbar').last(),
        ).toBeVisible();
      },
    },
    {
      ...scene,
      name: `${scene.name}-error`,
      arrange: ({page}) => failRequests(page, path),
      async navigate(context) {
        await scene.navigate(context);
        await expectTranslation(context, 'common:loadFailed');
      },
    },
  ];
}
