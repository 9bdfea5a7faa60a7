import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView, Screen} from '../../components';
import {useFamilyAccess} from '../../hooks/family';
import type {ScreenProps} from '../../types/routes';
import {formatPatientName} from '../../utils/formatText';
import {PatientSearchList} from '../patients/PatientSearchList';
import {GrantForm} from './GrantForm';

/** Without `proxy` it shows the search, which pushes this screen again with the chosen person. */
export function GrantAccessScreen({
  navigation,
  route,
}: ScreenProps<'GrantAccess'>): ReactElement {
  const {t} = useTranslation('family');
  const {patientId, proxy} = route.params;
  const query = useFamilyAccess(patientId);
  return (
    <Screen
      title={t('add.title')}
      subtitle={proxy ? undefined : t('add.choose')}
      onBack={navigation.goBack}>
      {proxy ? (
        <QueryView query={query}>
          {access => (
            <GrantForm
              patientId={patientId}
              access={access}
              proxy={proxy}
              onGranted={() => navigation.popTo('FamilyAccess', {patientId})}
            />
          )}
        </QueryView>
      ) : (
        <PatientSearchList
          autoFocus
          onSelect={selected =>
            navigation.push('GrantAccess', {
              patientId,
              proxy: {id: selected.id, name: formatPatientName(selected)},
            })
          }
        />
      )}
    </Screen>
  );
}
