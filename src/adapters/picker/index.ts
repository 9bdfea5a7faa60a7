import type {PickerAdapter} from '../../types/adapters';
import {pickCsv, pickDocuments, pickPdf} from './documents';
import {pickPhotos, takePhoto} from './photos';

export const picker: PickerAdapter = {
  takePhoto,
  pickPhotos,
  pickDocuments,
  pickPdf,
  pickCsv,
};
