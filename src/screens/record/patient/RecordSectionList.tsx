import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PublishedRecord} from '../../../api/record';
import {
  Card,
  EmptyState,
  PagedList,
  type QueryState,
} from '../../../components';
import type {RecordSection} from '../../../types/routes/record';
import {EntryContentView} from '../EntryContentView';
import {MedicationCard} from '../MedicationCard';
import {SECTION_ICONS} from '../RecordTabs';
import {EntryFlags} from './EntryFlags';
import {LabList} from './LabList';
import {moveMatchToFront} from './moveMatchToFront';

/** Their empty state asks the patient to report what is missing. */
const REPORTABLE_SECTIONS: RecordSection[] = ['medication', 'allergy'];

interface RecordSectionListProps {
  section: RecordSection;
  query: QueryState<PublishedRecord>;
  /** The entry that a notification announced. It is listed first. */
  newEntryId?: string;
}

export function RecordSectionList({
  section,
  query,
  newEntryId,
}: RecordSectionListProps): ReactElement {
  const {t} = useTranslation('record');
  const navigation = useNavigation();
  const medications = query.data?.medications ?? [];
  const entries =
    query.data?.entries.filter(({kind}) => kind === section) ?? [];
  const listProps = {
    query,
    empty: (
      <EmptyState
        icon={SECTION_ICONS[section]}
        title={t(`sections.${section}.emptyTitle`)}
        message={t(`sections.${section}.emptyMessage`)}
        action={
          REPORTABLE_SECTIONS.includes(section)
            ? {
                label: t('tellPractice'),
                onPress: () =>
                  navigation.navigate('NewThread', {
                    subject: t(`sections.${section}.tab`),
                  }),
              }
            : undefined
        }
      />
    ),
  };

  if (section === 'lab') {
    return <LabList {...listProps} entries={entries} newEntryId={newEntryId} />;
  }
  if (section === 'medication') {
    return (
      <PagedList
        {...listProps}
        items={medications}
        getKey={medication => medication.id}
        renderItem={medication => <MedicationCard medication={medication} />}
        floatingButton={
          medications.some(medication => medication.repeatable)
            ? {
                label: t('medication.requestRepeat'),
                icon: 'autorenew',
                onPress: () => navigation.navigate('Prescriptions'),
              }
            : undefined
        }
      />
    );
  }
  return (
    <PagedList
      {...listProps}
      items={moveMatchToFront(entries, entry => entry.id === newEntryId)}
      getKey={entry => entry.id}
      renderItem={entry => (
        <Card isUnread={entry.id === newEntryId}>
          <EntryContentView kind={section} entry={entry} />
          <EntryFlags entry={entry} isNew={entry.id === newEntryId} />
        </Card>
      )}
    />
  );
}
