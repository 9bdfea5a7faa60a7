import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecipientGroup} from '../../../api/activationLetters';
import {
  AppText,
  Button,
  CheckboxRow,
  ChoiceChips,
  EmptyState,
  FailureNotice,
  ListScreen,
} from '../../../components';
import {
  useIssueLetters,
  useLetterRecipients,
} from '../../../hooks/activationLetters';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import type {ScreenProps} from '../../../types/routes';
import {formatPatientName} from '../../../utils/formatText';
import {PatientSearchField} from '../PatientSearchField';
import {useIdentityFormatter} from '../useIdentityFormatter';
import {LettersReadyView} from './LettersReadyView';
import {useRecipientSelection} from './useRecipientSelection';

const GROUPS: RecipientGroup[] = ['notInvited', 'lapsed', 'pending'];

export function ActivationLettersScreen({
  navigation,
}: ScreenProps<'ActivationLetters'>): ReactElement {
  const {t} = useTranslation('patients');
  const formatIdentity = useIdentityFormatter();
  const [group, setGroup] = useState<RecipientGroup>('notInvited');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useLetterRecipients(group, search);
  const {selectedIds, setSelected, clearSelection} = useRecipientSelection();
  const issuing = useIssueLetters();
  const {results = [], totalCount = 0} = query.data ?? {};
  const listedIds = results.map(patient => patient.id);

  function changeGroup(newGroup: RecipientGroup): void {
    clearSelection();
    setGroup(newGroup);
  }

  if (issuing.isSuccess) {
    return (
      <LettersReadyView
        file={issuing.data}
        letterCount={issuing.variables.length}
        onContinue={issuing.reset}
      />
    );
  }
  return (
    <ListScreen
      title={t('letters.title')}
      onBack={navigation.goBack}
      query={query}
      items={results}
      getKey={patient => patient.id}
      toolbar={
        <PatientSearchField value={searchText} onChangeText={setSearchText} />
      }
      header={
        <>
          <ChoiceChips
            isLabelHidden
            label={t('letters.groupLabel')}
            options={GROUPS.map(value => ({
              value,
              label: t(`letters.groups.${value}`),
            }))}
            value={group}
            onChange={changeGroup}
          />
          {results.length > 0 && (
            <>
              <AppText variant="small" color="secondaryText">
                {t(`letters.hints.${group}`)}
              </AppText>
              <CheckboxRow
                icon="account-multiple-outline"
                label={
                  totalCount > results.length
                    ? t('letters.selectFirst', {
                        size: results.length,
                        totalCount,
                      })
                    : t('letters.selectAll', {totalCount})
                }
                isChecked={listedIds.every(id => selectedIds.has(id))}
                onChange={isChecked => setSelected(listedIds, isChecked)}
              />
            </>
          )}
        </>
      }
      renderItem={patient => (
        <CheckboxRow
          label={formatPatientName(patient)}
          description={formatIdentity(patient)}
          isChecked={selectedIds.has(patient.id)}
          onChange={isChecked => setSelected([patient.id], isChecked)}
        />
      )}
      empty={
        <EmptyState
          icon="email-outline"
          title={t('letters.emptyTitle')}
          message={t('letters.emptyMessage')}
        />
      }
      footer={
        selectedIds.size > 0 && (
          <>
            <FailureNotice error={issuing.error} />
            <Button
              icon="email-plus-outline"
              label={t('letters.create', {count: selectedIds.size})}
              isLoading={issuing.isPending}
              onPress={() =>
                issuing.mutate([...selectedIds], {onSuccess: clearSelection})
              }
            />
          </>
        )
      }
    />
  );
}
