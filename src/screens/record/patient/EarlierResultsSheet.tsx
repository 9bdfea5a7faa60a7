import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RecordEntry} from '../../../api/record';
import {BottomSheet, CommentBox, Divider, TitleRow} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import type {LabSeries} from '../../../services/labResults';
import {LabValue, RangePill} from '../LabValue';
import {EntryFlags} from './EntryFlags';

interface EarlierResultsSheetProps {
  series: LabSeries<RecordEntry>;
  newEntryId?: string;
  onClose: () => void;
}

export function EarlierResultsSheet({
  series: {latest, earlier},
  newEntryId,
  onClose,
}: EarlierResultsSheetProps): ReactElement {
  const {t} = useTranslation('record');
  const {formatLongDate} = useDateFormatter();
  return (
    <BottomSheet
      isVisible
      title={t('lab.earlierTitle', {title: latest.title})}
      onClose={onClose}>
      {earlier.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <View accessible>
            <TitleRow title={formatLongDate(entry.date)}>
              <RangePill entry={entry} />
            </TitleRow>
            <LabValue entry={entry} />
          </View>
          {entry.body !== '' && (
            <CommentBox author={entry.publishedByName} text={entry.body} />
          )}
          <EntryFlags entry={entry} isNew={entry.id === newEntryId} />
        </Fragment>
      ))}
    </BottomSheet>
  );
}
