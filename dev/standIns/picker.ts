import type {PickerAdapter, PickResult} from '../../src/types/adapters';
import {getPermissionStatus} from './permissions';
import {createTemporaryFile} from './temporaryFiles';

const IMAGE_TYPES = 'image/jpeg,image/png';
const PDF_TYPE = 'application/pdf';

function pickFiles(accept: string, multiple: boolean): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
    hidden: true,
  });
  document.body.append(input);

  return new Promise(resolve => {
    function handleClose(): void {
      const files = [...(input.files ?? [])].map(file =>
        createTemporaryFile(file, file.name),
      );
      input.remove();
      resolve(
        files.length > 0 ? {status: 'picked', files} : {status: 'cancelled'},
      );
    }

    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

export const picker: PickerAdapter = {
  async takePhoto() {
    const status = getPermissionStatus('camera');
    return status === 'granted' ? pickFiles(IMAGE_TYPES, false) : {status};
  },
  pickPhotos: maxFileCount => pickFiles(IMAGE_TYPES, maxFileCount > 1),
  pickDocuments: () => pickFiles(`${IMAGE_TYPES},${PDF_TYPE}`, true),
  pickPdf: () => pickFiles(PDF_TYPE, false),
  pickCsv: () => pickFiles('.csv,.txt', false),
};
