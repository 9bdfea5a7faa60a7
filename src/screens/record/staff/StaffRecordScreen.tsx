import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffEntry} from '../../../api/record';
import {EmptyState, PagedList, Screen} from '../../../components';
import {useStaffRecord} from '../../../hooks/staffRecord';
import {useAccount} from '../../../hooks/useAccount';
import type {ScreenProps} from '../../../types/routes';
import type {RecordSection} from '../../../types/routes/record';
import {MedicationCard} from '../MedicationCard';
import {RecordTabs, SECTION_ICONS} from '../RecordTabs';
import {useRecordTitle} from '../useRecordTitle';
import {EntryBrowser} from './EntryBrowser';
import {usePatientSubtitle} from './usePatientSubtitle';

const STATUS_ORDER: StaffEntry['status'][] = [
  'draft',
  'published',
  'retracted',
];

export function StaffRecordScreen({
  navigation,
  route,
}: ScreenProps<'StaffRecord'>): ReactElement {
  const {t} = useTranslation('record');
  const {patientId} = route.params;
  const isGp = useAccount().role === 'gp';
  const getTitle = useRecordTitle();
  const query = useStaffRecord(patientId);
  const subtitle = usePatientSubtitle(query.data);

  function listEntries(
    section: RecordSection,
    status: StaffEntry['status'],
  ): StaffEntry[] {
    return (query.data?.entries ?? []).filter(
      entry => entry.kind === section && entry.status === status,
    );
  }

  function openMedicationForm(medicationId?: string): void {
    navigation.navigate('MedicationForm', {patientId, medicationId});
  }

  function renderSection(section: RecordSection): ReactElement {
    const isMedication = section === 'medication';
    const addAction =
      isGp || !isMedication
        ? {
            label: t(`sections.${section}.add`),
            onPress: () =>
              isMedication
                ? openMedicationForm()
                : navigation.navigate('RecordEntryForm', {
                    patientId,
                    kind: section,
                  }),
          }
        : undefined;
    const listProps = {
      query,
      floatingButton: addAction && {...addAction, icon: 'plus' as const},
      empty: (
        <EmptyState
          icon={SECTION_ICONS[section]}
          title={t(`sections.${section}.emptyTitle`)}
          message={t(
            isMedication ? 'staff.emptyMedications' : 'staff.emptyMessage',
          )}
          action={addAction}
        />
      ),
    };
    return (
      <Screen
        title={getTitle(section)}
        subtitle={subtitle}
        onBack={navigation.goBack}>
        {isMedication ? (
          <PagedList
            {...listProps}
            items={query.data?.medications ?? []}
            getKey={medication => medication.id}
            renderItem={medication => (
              <MedicationCard
                medication={medication}
                onPress={
                  isGp ? () => openMedicationForm(medication.id) : undefined
                }
              />
            )}
          />
        ) : (
          <EntryBrowser
            {...listProps}
            patientId={patientId}
            items={STATUS_ORDER.flatMap(status => listEntries(section, status))}
          />
        )}
      </Screen>
    );
  }

  return (
    <RecordTabs
      renderSection={renderSection}
      getBadgeCount={section => listEntries(section, 'draft').length}
    />
  );
}
