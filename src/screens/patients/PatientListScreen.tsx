import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, IconButton, Screen, SplitView} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useLayout} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {PatientPane} from './page/PatientPane';
import {PatientSearchList} from './PatientSearchList';

export function PatientListScreen({
  navigation,
}: ScreenProps<'Patients'>): ReactElement {
  const {t} = useTranslation(['patients', 'patientImport']);
  const {role} = useAccount();
  const {isWide} = useLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <Screen
      title={t('title')}
      actions={
        <>
          {role === 'admin' && (
            <IconButton
              label={t('patientImport:title')}
              icon="file-upload-outline"
              color="onBrand"
              onPress={() => navigation.navigate('PatientImport')}
            />
          )}
          <IconButton
            label={t('letters.title')}
            icon="printer-outline"
            color="onBrand"
            onPress={() => navigation.navigate('ActivationLetters')}
          />
        </>
      }>
      <SplitView
        list={
          <PatientSearchList
            selectedId={isWide ? selectedId : null}
            onSelect={({id}) =>
              isWide
                ? setSelectedId(id)
                : navigation.navigate('PatientDetail', {patientId: id})
            }
            onAdd={() => navigation.navigate('AddPatient')}
          />
        }
        detail={
          selectedId && <PatientPane key={selectedId} patientId={selectedId} />
        }
        placeholder={
          <EmptyState
            icon="account-search-outline"
            title={t('choose.title')}
            message={t('choose.message')}
          />
        }
      />
    </Screen>
  );
}
