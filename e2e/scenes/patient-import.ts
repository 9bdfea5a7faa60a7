import {expectTranslation, type Scene, type SceneContext} from '../support';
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
    async navigate(context) {
      await openImport(context.page, context.t);
      await expectTranslation(context, 'patientImport:intro.repeat');
    },
  },
  {
    name: 'preview',
    async navigate(context) {
      await previewFile(context, CLEAN_FILE);
      await expectTranslation(context, 'patientImport:preview.ready');
    },
  },
  {
    name: 'row-problems',
    viewportHeight: 1200,
    async navigate(context) {
      const rows = ['00303;Eva;;Bos;01/03/1952;', '00301;;;Kok;31-02-1980;'];
      await previewFile(context, [...CLEAN_FILE, ...rows]);
      await expectTranslation(context, 'patientImport:dateOrder.label');
    },
  },
  {
    name: 'unreadable',
    async navigate(context) {
      await previewFile(context, CLEAN_FILE, 'latin1');
      await expectTranslation(
        context,
        'patientImport:fileProblems.encoding.title',
      );
    },
  },
  {
    name: 'up-to-date',
    async navigate(context) {
      const [header, , unchangedRow] = CLEAN_FILE;
      await previewFile(context, [header, unchangedRow]);
      await expectTranslation(context, 'patientImport:preview.same');
    },
  },
  {
    name: 'done',
    async navigate(context) {
      const {page, t} = context;
      await previewFile(context, CLEAN_FILE);
      await pressButton(page, t('patientImport:confirm', {count: 3}));
      await expectTranslation(context, 'patientImport:done.title');
    },
  },
];

export const scenes: Scene[] = importScenes.map(scene => ({
  ...scene,
  persona: 'admin',
  hasHistory: false,
}));
