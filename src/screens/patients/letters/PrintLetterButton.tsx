import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FailureNotice} from '../../../components';
import {usePrintLetter} from '../../../hooks/activationLetters';

interface PrintLetterButtonProps {
  patientId: string;
  code: string;
}

export function PrintLetterButton({
  patientId,
  code,
}: PrintLetterButtonProps): ReactElement {
  const {t} = useTranslation('patients');
  const printing = usePrintLetter(patientId, code);
  return (
    <>
      <FailureNotice error={printing.error} />
      <Button
        variant="outline"
        icon="printer-outline"
        label={t('letters.printOne')}
        isLoading={printing.isPending}
        onPress={() => printing.mutate()}
      />
    </>
  );
}
