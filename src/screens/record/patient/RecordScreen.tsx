import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Screen} from '../../../components';
import {useRecord} from '../../../hooks/record';
import {useActivePatient} from '../../../hooks/useActivePatient';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import type {ScreenProps} from '../../../types/routes';
import {RecordTabs} from '../RecordTabs';
import {useRecordTitle} from '../useRecordTitle';
import {ExportSheet} from './ExportSheet';
import {RecordSectionList} from './RecordSectionList';

export function RecordScreen({
  navigation,
  route,
}: ScreenProps<'Record'>): ReactElement {
  const {t} = useTranslation('record');
  const {formatDayMonth, formatIsoDate, formatTime} = useDateFormatter();
  const getTitle = useRecordTitle();
  const query = useRecord(useActivePatient().id);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const entryId = route.params?.entryId;
  const entryKind = query.data?.entries.find(({id}) => id === entryId)?.kind;

  // The entry may be missing from the stored copy, so its tab is known only once it has arrived.
  useEffect(() => {
    if (entryKind) {
      navigation.setParams({screen: entryKind});
    }
  }, [navigation, entryId, entryKind]);

  function formatLastUpdated(instant: string): string {
    const time = formatTime(instant);
    return formatIsoDate(instant) === formatIsoDate(Date.now())
      ? t('lastUpdatedToday', {time})
      : t('lastUpdated', {date: formatDayMonth(instant), time});
  }

  return (
    <>
      <RecordTabs
        renderSection={section => (
          <Screen
            title={getTitle(section)}
            subtitle={query.data && formatLastUpdated(query.data.retrievedAt)}
            onBack={navigation.goBack}
            actions={
              <IconButton
                label={t('export.title')}
                icon="tray-arrow-down"
                color="onBrand"
                onPress={() => setIsExportOpen(true)}
              />
            }>
            <RecordSectionList
              section={section}
              query={query}
              newEntryId={entryId}
            />
          </Screen>
        )}
      />
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </>
  );
}
