import {expect, type Scene, type SceneContext} from '../support';
import {pressButton} from '../support/locators';
import {chooseCsvFile, openImport} from '../support/patients';

const CLEAN_FILE = [
  'Patiëntnummer;Voornaam;Tussenvoegsel;Achternaam;Geboortedatum;BSN',
  '00101;Anna;;Bakker-de Vries;14-03-1968;',
  '00102;Jan;van der;Berg;02-06-1952;',
  '00301;Zoë;van;Loon;09-04-1951;',
  '00302;Mees;;Hoekstra;21-12-2001;',
];

async function previewFile(
  {page, t}: SceneContext,
  lines: string[],
  encoding: BufferEncoding = 'utf8',
) {
  await openImport(page, t);
  const button = t('patientImport:chooseFile');
  await chooseCsvFile(page, lines, {button, encoding});
}

const importScenes: Omit<Scene, 'persona'>[] = [
  {
    name: 'instructions',
    async navigate({page, t}) {
      await openImport(page, t);
      await expect(
        page.getByText(t('patientImport:intro.repeat')),
      ).toBeVisible();
    },
  },
  {
    name: 'preview',
    async navigate(context) {
      const {page, t} = context;
      await previewFile(context, CLEAN_FILE);
      await expect(
        page.getByText(t('patientImport:preview.ready')),
      ).toBeVisible();
    },
  },
  {
    name: 'row-problems',
    viewportHeight: 1200,
    async navigate(context) {
      const {page, t} = context;
      const rows = ['00303;Eva;;Bos;01/03/1952;', '00301;;;Kok;31-02-1980;'];
      await previewFile(context, [...CLEAN_FILE, ...rows]);
      await expect(
        page.getByText(t('patientImport:dateOrder.label')),
      ).toBeVisible();
    },
  },
  {
    name: 'unreadable',
    async navigate(context) {
      const {page, t} = context;
      await previewFile(context, CLEAN_FILE, 'latin1');
      await expect(
        page.getByText(t('patientImport:fileProblems.encoding.title')),
      ).toBeVisible();
    },
  },
  {
    name: 'done',
    async navigate(context) {
      const {page, t} = context;
      await previewFile(context, CLEAN_FILE);
      await pressButton(page, t('patientImport:confirm', {count: 3}));
      await expect(page.getByText(t('patientImport:done.title'))).toBeVisible();
    },
  },
];

export const scenes: Scene[] = importScenes.map(scene => ({
  ...scene,
  persona: 'admin',
  hasHistory: false,
}));
