import path from 'node:path';
import {test, VIEWPORTS} from '../support';
import {STAFF_PERSONAS} from '../support/practice';
import {
  loadScenes,
  openScene,
  type Scene,
  waitForRendering,
} from '../support/scenes';
import {SCENES_OUTPUT_DIRECTORY} from './paths';

interface Variant {
  name: string;
  viewport: {width: number; height: number};
  colorScheme?: 'dark';
}

/** One start of the app. Its variants differ only in what a running app adapts to. */
interface Launch {
  variants: Variant[];
  options?: {language?: 'nl'; fontScale?: number};
  isStaffOnly?: boolean;
}

const LAUNCHES: Launch[] = [
  {
    variants: [
      {name: 'light', viewport: VIEWPORTS.phone},
      {name: 'dark', viewport: VIEWPORTS.phone, colorScheme: 'dark'},
      {name: 'narrow', viewport: VIEWPORTS.narrow},
    ],
  },
  {
    variants: [{name: 'dutch', viewport: VIEWPORTS.phone}],
    options: {language: 'nl'},
  },
  {
    variants: [{name: 'large', viewport: VIEWPORTS.narrow}],
    options: {fontScale: 2},
  },
  {variants: [{name: 'tablet', viewport: VIEWPORTS.tablet}], isStaffOnly: true},
];

const selectedVariantNames = process.env.VARIANTS?.split(',');

function selectVariants({variants, isStaffOnly}: Launch, {persona}: Scene) {
  if (
    isStaffOnly &&
    !STAFF_PERSONAS.some(staffPersona => staffPersona === persona)
  ) {
    return [];
  }
  return variants.filter(
    ({name}) => selectedVariantNames?.includes(name) ?? true,
  );
}

function getViewport({viewport}: Variant, {viewportHeight}: Scene) {
  return {width: viewport.width, height: viewportHeight ?? viewport.height};
}

for (const {feature, scene} of loadScenes()) {
  test.describe(() => {
    test.use({hasHistory: scene.hasHistory ?? true});

    for (const launch of LAUNCHES) {
      const variants = selectVariants(launch, scene);
      if (variants.length === 0) {
        continue;
      }
      test(`${feature}/${scene.name} (${variants.map(({name}) => name).join(', ')})`, async ({
        practice,
        createApiClient,
        openApp,
      }) => {
        const page = await openScene(
          scene,
          {practice, createApiClient, openApp},
          {...launch.options, viewport: getViewport(variants[0], scene)},
        );
        for (const variant of variants) {
          await page.emulateMedia({
            colorScheme: variant.colorScheme ?? 'light',
          });
          await page.setViewportSize(getViewport(variant, scene));
          await waitForRendering(page);
          await page.screenshot({
            path: path.join(
              SCENES_OUTPUT_DIRECTORY,
              `${feature}-${variant.name}`,
              `${scene.name}.png`,
            ),
          });
        }
      });
    }
  });
}
