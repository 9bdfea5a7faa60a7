export {expect} from '@playwright/test';
export {DEMO_PIN} from '../../dev/preview/demoLogin';
export type {ApiClient} from './ApiClient';
export {enterPin, restartApp, setPermissionStatus, VIEWPORTS} from './app';
export {expectText, expectTranslation} from './assertions';
export {test} from './fixtures';
export * from './network';
export type {Persona, Practice} from './practice';
export type {Scene, SceneContext} from './scenes';
