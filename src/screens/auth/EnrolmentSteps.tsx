import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Enrolment} from '../../api/security';
import {Button, Notice} from '../../components';
import {useAdapters} from '../../hooks/useAdapters';
import {groupCharacters} from '../../utils/codes';
import {CodePanel} from '../activationCode/CodePanel';
import {NumberedStep} from './NumberedStep';
import {QrCode} from './QrCode';

export function EnrolmentSteps({secret, uri}: Enrolment): ReactElement {
  const {t} = useTranslation('auth');
  const {device} = useAdapters();
  const [isAuthenticatorMissing, setIsAuthenticatorMissing] = useState(false);

  async function openAuthenticator(): Promise<void> {
    setIsAuthenticatorMissing(!(await device.openAuthenticator(uri)));
  }

  return (
    <>
      <NumberedStep number={1} text={t('enrolment.addStep')} />
      <QrCode value={uri} label={t('enrolment.qrCode')} />
      <Button
        label={t('enrolment.openApp')}
        variant="outline"
        icon="open-in-new"
        onPress={openAuthenticator}
      />
      {isAuthenticatorMissing && (
        <Notice tone="danger" message={t('enrolment.noApp')} />
      )}
      <CodePanel
        label={t('enrolment.key')}
        code={groupCharacters(secret)}
        variant="bodyStrong"
      />
      <NumberedStep number={2} text={t('enrolment.confirmStep')} />
    </>
  );
}
