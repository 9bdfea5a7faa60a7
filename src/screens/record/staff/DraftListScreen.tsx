import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  EmptyState,
  joinLabels,
  PagedList,
  Screen,
  SplitView,
} from '../../../components';
import {useRecordDrafts} from '../../../hooks/staffRecord';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useLayout} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import {IconRow} from '../IconRow';
import {EntryPane, EntryPlaceholder} from './EntryPane';

export function DraftListScreen({
  navigation,
}: ScreenProps<'RecordDrafts'>): ReactElement {
  const {t} = useTranslation(['record', 'inbox']);
  const {formatWaitingTime} = useDateFormatter();
  const {query, items} = useRecordDrafts();
  const {isWide} = useLayout();
  const [selection, setSelection] = useState<(typeof items)[number]>();
  const selected = isWide ? selection : undefined;

  function openDraft(draft: (typeof items)[number]): void {
    if (isWide) {
      setSelection(draft);
    } else {
      navigation.navigate('RecordEntry', {
        patientId: draft.patientId,
        entryId: draft.id,
      });
    }
  }

  const list = (
    <PagedList
      query={query}
      items={items}
      getKey={draft => draft.id}
      renderItem={draft => {
        const {patientName, kind} = draft;
        const subtitle = `${t(`sections.${kind}.name`)}: ${draft.title}\n${draft.updatedByName}`;
        const time = t('inbox:row.waiting', {
          duration: formatWaitingTime(draft.createdAt),
        });
        return (
          <Card
            label={joinLabels(patientName, subtitle, time)}
            isSelected={draft.id === selected?.id}
            onPress={() => openDraft(draft)}>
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

  return (
    <Screen
      title={t('drafts.title')}
      subtitle={selected?.patientName}
      onBack={navigation.goBack}>
      <SplitView
        list={list}
        detail={
          selected && (
            <EntryPane
              key={selected.id}
              patientId={selected.patientId}
              entryId={selected.id}
              onClose={() => setSelection(undefined)}
            />
          )
        }
        placeholder={items.length > 0 && <EntryPlaceholder />}
      />
    </Screen>
  );
}
