import {expect, test} from './support';
import {findViolations} from './support/axe';
import {loadScenes, openScene} from './support/scenes';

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
