import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, SplitView} from '../../components';
import {useLayout} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {PatientPane} from './page/PatientPane';
import {PatientSearchList} from './PatientSearchList';

export function PatientListScreen({
  navigation,
}: ScreenProps<'Patients'>): ReactElement {
  const {t} = useTranslation('patients');
  const {isWide} = useLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <Screen title={t('title')}>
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
