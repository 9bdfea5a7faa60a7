import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {i18n, type Language} from '../../src/i18n';
import type {AppOptions, Fixtures} from './fixtures';
import type {Persona} from './practice';

const SCENES_DIRECTORY = path.resolve(__dirname, '../scenes');
const LOCALES = {en: 'en-GB', nl: 'nl-NL'};

type SceneFixtures = Pick<Fixtures, 'practice' | 'createApiClient' | 'openApp'>;

export interface SceneContext extends SceneFixtures {
  page: Page;
  /** The app's texts in the language of `page`: `t('chat:list.title')`. */
  t: TFunction;
}

/** One screen in one state. The screenshots and the accessibility test walk every scene. */
export interface Scene {
  /** In kebab-case; it names the picture. */
  name: string;
  /** Who is signed in; null starts at sign-in. */
  persona: Persona | null;
  /** False gives a practice with people only, for empty states. Defaults to true. */
  hasHistory?: boolean;
  /** Captures this many pixels of a screen that scrolls. */
  viewportHeight?: number;
  /** Creates data and intercepts requests before the app starts. */
  arrange?: (context: SceneContext) => Promise<unknown>;
  /** Goes from the first tab to the state, and ends with an assertion that the state shows. */
  navigate: (context: SceneContext) => Promise<unknown>;
}

/** Returns the `scenes` export of each e2e/scenes/<feature>.ts. */
export function loadScenes(): {feature: string; scene: Scene}[] {
  return readdirSync(SCENES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName =>
      require(path.join(SCENES_DIRECTORY, fileName)).scenes.map(
        (scene: Scene) => ({
          feature: path.parse(fileName).name,
          scene,
        }),
      ),
    );
}

export async function openScene(
  scene: Scene,
  fixtures: SceneFixtures,
  {language = 'en', ...options}: AppOptions & {language?: Language} = {},
) {
  const t = i18n.getFixedT(language);
  const page = await fixtures.openApp(scene.persona, {
    ...options,
    locale: LOCALES[language],
    beforeLaunch: async blankPage =>
      scene.arrange?.({...fixtures, page: blankPage, t}),
  });
  await scene.navigate({...fixtures, page, t});
  // The pointer would leave the last control in its hover state.
  await page.mouse.move(0, 0);
  return page;
}

/** Waits for fonts, and for the frames in which measured layouts and a changed palette render. */
export async function waitForRendering(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameCount = 0; frameCount < 15; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
  });
}
