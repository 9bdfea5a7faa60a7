import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/ApiError';
import type {FamilyAccess, ProxyGrant} from '../../api/family';
import {
  AppText,
  Button,
  CheckboxRow,
  FailureNotice,
  Notice,
  RadioGroup,
  ScrollBody,
  showConfirmationToast,
} from '../../components';
import {useGrantAccess} from '../../hooks/family';
import {useDateFormatter} from '../../hooks/useDateFormatter';

interface GrantFormProps {
  patientId: string;
  access: FamilyAccess;
  proxy: {id: string; name: string};
  onGranted: () => void;
}

export function GrantForm({
  patientId,
  access: {patientName, terms},
  proxy,
  onGranted,
}: GrantFormProps): ReactElement {
  const {t} = useTranslation('family');
  const navigation = useNavigation();
  const {formatLongDate} = useDateFormatter();
  const {mutate, isPending, error} = useGrantAccess(patientId);
  const [relationship, setRelationship] = useState<ProxyGrant['relationship']>(
    terms.allowsParent ? 'parent' : 'carer',
  );
  const [hasConsent, setHasConsent] = useState(false);
  const isYoungChild = !terms.parentNeedsConsent;
  const needsConsent = relationship === 'carer' || terms.parentNeedsConsent;

  function submitGrant(): void {
    mutate(
      {
        proxyPatientId: proxy.id,
        relationship,
        hasConsent: needsConsent && hasConsent,
      },
      {
        onSuccess: () => {
          showConfirmationToast(t('add.done', {name: proxy.name}));
          onGranted();
        },
      },
    );
  }

  return (
    <ScrollBody
      footer={
        <>
          <FailureNotice
            error={error}
            action={
              hasErrorCode(error, 'proxy_has_no_account')
                ? {
                    label: t('add.openProxy'),
                    onPress: () =>
                      navigation.navigate('PatientDetail', {
                        patientId: proxy.id,
                      }),
                  }
                : undefined
            }
          />
          <Button
            label={t('add.title')}
            isLoading={isPending}
            disabledReason={
              needsConsent && !hasConsent ? t('add.consentMissing') : undefined
            }
            onPress={submitGrant}
          />
        </>
      }>
      <AppText role="heading" variant="title">
        {t('add.summary', {proxy: proxy.name, patient: patientName})}
      </AppText>
      <AppText color="secondaryText">{t('scope')}</AppText>
      <RadioGroup
        label={t('add.relationship')}
        value={relationship}
        onChange={setRelationship}
        options={[
          {
            value: 'parent',
            label: t('relationships.parent'),
            description: t('add.parentDescription'),
            disabledReason: terms.allowsParent
              ? undefined
              : t('add.parentUnavailable'),
          },
          {
            value: 'carer',
            label: t('relationships.carer'),
            description: t('add.carerDescription'),
          },
        ]}
      />
      <Notice
        icon="calendar-clock-outline"
        message={
          terms.endsOn
            ? t(isYoungChild ? 'add.endsAt12' : 'add.endsAt16', {
                date: formatLongDate(terms.endsOn),
              })
            : t('add.noEndDate')
        }
      />
      {needsConsent && (
        <CheckboxRow
          label={t(isYoungChild ? 'add.guardianConsent' : 'add.consent', {
            name: patientName,
          })}
          description={t('add.consentDescription')}
          isChecked={hasConsent}
          onChange={setHasConsent}
        />
      )}
    </ScrollBody>
  );
}
