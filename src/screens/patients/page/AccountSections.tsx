import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientProfile} from '../../../api/patients';
import {
  Button,
  FactRow,
  MenuGroup,
  MenuRow,
  SectionCard,
} from '../../../components';
import {formatDigitsForSpeech} from '../../../utils/formatText';
import {CodeStatusFact} from '../../activationCode/CodeStatusFact';
import {AccessAction, IssueCodeAction, SignOutAction} from './AccountActions';

interface SectionProps {
  patient: PatientProfile;
}

function DetailsSection({patient}: SectionProps): ReactElement {
  const {t} = useTranslation(['patients', 'common']);
  const navigation = useNavigation();
  const {id, patientNumber, phone, email, pharmacyName} = patient;
  const missingText = t('page.notRecorded');
  return (
    <SectionCard
      title={t('page.details')}
      icon="card-account-details-outline"
      action={
        <Button
          isCompact
          variant="text"
          icon="pencil-outline"
          label={t('common:actions.edit')}
          accessibilityLabel={t('edit.title')}
          onPress={() => navigation.navigate('EditPatient', {patientId: id})}
        />
      }>
      <FactRow
        icon="pound"
        label={t('fields.patientNumber')}
        value={patientNumber || missingText}
        spokenValue={formatDigitsForSpeech(patientNumber) || missingText}
      />
      <FactRow
        icon="phone-outline"
        label={t('fields.phone')}
        value={phone || missingText}
        spokenValue={formatDigitsForSpeech(phone) || missingText}
      />
      <FactRow
        icon="email-outline"
        label={t('fields.email')}
        value={email || missingText}
      />
      <FactRow
        icon="mortar-pestle-plus"
        label={t('fields.pharmacyName')}
        value={pharmacyName || missingText}
      />
    </SectionCard>
  );
}

function AppAccessSection({patient}: SectionProps): ReactElement {
  const {t} = useTranslation(['patients', 'auth']);
  const {username, deviceCount} = patient;
  return (
    <SectionCard title={t('page.appAccess')} icon="cellphone-key">
      <FactRow
        icon="account-outline"
        label={t('auth:username')}
        value={username ?? t('page.noAccount')}
      />
      <CodeStatusFact account={patient} />
      {patient.activationState === 'activated' && (
        <FactRow
          icon="cellphone"
          label={t('page.signedInOn')}
          value={t('page.deviceCount', {count: deviceCount})}
        />
      )}
    </SectionCard>
  );
}

export function AccountSections({patient}: SectionProps): ReactElement {
  const {t} = useTranslation('family');
  const navigation = useNavigation();
  return (
    <>
      <AppAccessSection patient={patient} />
      {patient.isActive && (
        <MenuGroup>
          <IssueCodeAction patient={patient} />
          {patient.deviceCount > 0 && <SignOutAction patient={patient} />}
          <MenuRow
            icon="account-heart-outline"
            label={t('title')}
            onPress={() =>
              navigation.navigate('FamilyAccess', {patientId: patient.id})
            }
          />
        </MenuGroup>
      )}
      <DetailsSection patient={patient} />
      <MenuGroup>
        <AccessAction patient={patient} />
      </MenuGroup>
    </>
  );
}
