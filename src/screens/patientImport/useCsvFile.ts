import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_IMPORT_BYTES} from '../../api/patientImport';
import {showFailureToast} from '../../components';
import {useAdapters} from '../../hooks/useAdapters';
import type {LocalFile} from '../../types/adapters';

/** The picked file lists every patient, so the app's copy is removed when it is done with it. */
export function useCsvFile(): {
  file: LocalFile | undefined;
  pickFile: () => Promise<void>;
} {
  const {t} = useTranslation('patientImport');
  const {picker, files} = useAdapters();
  const [file, setFile] = useState<LocalFile>();

  useEffect(() => file && (() => void files.remove(file)), [file, files]);

  async function pickFile(): Promise<void> {
    const result = await picker.pickCsv().catch(() => undefined);
    const picked = result?.status === 'picked' ? result.files[0] : undefined;
    if (picked && picked.sizeBytes > MAX_IMPORT_BYTES) {
      showFailureToast(t('tooLarge'));
      await files.remove(picked);
    } else if (picked) {
      setFile(picked);
    } else if (result?.status !== 'cancelled') {
      showFailureToast(t('pickFailed'));
    }
  }

  return {file, pickFile};
}
