import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  EmptyState,
  joinLabels,
  ListScreen,
} from '../../../components';
import {useRecordDrafts} from '../../../hooks/staffRecord';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import type {ScreenProps} from '../../../types/routes';
import {IconRow} from '../IconRow';

export function DraftListScreen({
  navigation,
}: ScreenProps<'RecordDrafts'>): ReactElement {
  const {t} = useTranslation('record');
  const {formatWaitingTime} = useDateFormatter();
  const {query, items} = useRecordDrafts();
  return (
    <ListScreen
      title={t('drafts.title')}
      onBack={navigation.goBack}
      query={query}
      items={items}
      getKey={draft => draft.id}
      renderItem={({id, patientId, patientName, kind, ...draft}) => {
        const subtitle = `${t(`sections.${kind}.name`)}: ${draft.title}\n${draft.updatedByName}`;
        const time = formatWaitingTime(draft.createdAt);
        return (
          <Card
            label={joinLabels(patientName, subtitle, time)}
            onPress={() =>
              navigation.navigate('RecordEntry', {patientId, entryId: id})
            }>
            <IconRow section={kind} title={patientName} subtitle={subtitle}>
              <AppText variant="caption" color="secondaryText">
                {time}
              </AppText>
            </IconRow>
          </Card>
        );
      }}
      empty={
        <EmptyState
          icon="file-check-outline"
          title={t('drafts.emptyTitle')}
          message={t('drafts.emptyMessage')}
        />
      }
    />
  );
}
