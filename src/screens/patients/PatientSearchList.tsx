import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientListItem} from '../../api/patients';
import {EmptyState, PagedList} from '../../components';
import {usePatientSearch} from '../../hooks/patients';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {PatientRow} from './PatientRow';
import {PatientSearchField} from './PatientSearchField';

interface PatientSearchListProps {
  onSelect: (patient: PatientListItem) => void;
  selectedId?: string | null;
  autoFocus?: boolean;
  /** Adds an "Add patient" button. */
  onAdd?: () => void;
}

/** A search field above the practice's patients. It fills a `Screen` or a `SplitView` pane. */
export function PatientSearchList({
  onSelect,
  selectedId,
  autoFocus,
  onAdd,
}: PatientSearchListProps): ReactElement {
  const {t} = useTranslation('patients');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const {query, items} = usePatientSearch(search);
  const addAction = onAdd && {label: t('add.title'), onPress: onAdd};
  const emptyReason = search ? 'noMatch' : 'noPatients';
  return (
    <PagedList
      query={query}
      items={items}
      getKey={patient => patient.id}
      toolbar={
        <PatientSearchField
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={autoFocus}
        />
      }
      renderItem={patient => (
        <PatientRow
          patient={patient}
          isSelected={patient.id === selectedId}
          onPress={() => onSelect(patient)}
        />
      )}
      floatingButton={addAction && {...addAction, icon: 'account-plus-outline'}}
      empty={
        <EmptyState
          icon="account-search-outline"
          title={t(`search.${emptyReason}.title`)}
          message={t(`search.${emptyReason}.message`)}
          action={addAction}
        />
      }
    />
  );
}
