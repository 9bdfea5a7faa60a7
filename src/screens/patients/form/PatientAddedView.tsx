import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CreatedPatient} from '../../../api/patients';
import {
  AppText,
  Button,
  Card,
  FocusedHeading,
  ScrollScreen,
} from '../../../components';
import {formatPatientName} from '../../../utils/formatText';
import {IssuedCodeCard} from '../../activationCode/IssuedCodeCard';
import {PrintLetterButton} from '../letters/PrintLetterButton';

interface PatientAddedViewProps {
  patient: CreatedPatient;
  onOpen: (patientId: string) => void;
}

export function PatientAddedView({
  patient,
  onOpen,
}: PatientAddedViewProps): ReactElement {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const {id, issuedCode} = patient;
  return (
    <ScrollScreen
      title={t('add.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('add.open')} onPress={() => onOpen(id)} />}>
      <Card>
        <FocusedHeading
          title={t('add.done', {name: formatPatientName(patient)})}
        />
        {issuedCode ? (
          <>
            <IssuedCodeCard issuedCode={issuedCode} />
            <PrintLetterButton patientId={id} code={issuedCode.code} />
          </>
        ) : (
          <AppText>{t('add.notInvited')}</AppText>
        )}
      </Card>
    </ScrollScreen>
  );
}
