import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import type {StaffEntry} from '../../../api/record';
import {PagedList, type PagedListProps, SplitView} from '../../../components';
import {useLayout} from '../../../theme';
import {EntryPane, EntryPlaceholder} from './EntryPane';
import {StaffEntryRow} from './StaffEntryRow';

type EntryBrowserProps = Omit<
  PagedListProps<StaffEntry>,
  'getKey' | 'renderItem'
> & {patientId: string};

/** A section's entries. On a tablet the selected entry appears beside them. */
export function EntryBrowser({
  patientId,
  ...listProps
}: EntryBrowserProps): ReactElement {
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const [selectedId, setSelectedId] = useState<string>();

  function openEntry(entryId: string): void {
    if (isWide) {
      setSelectedId(entryId);
    } else {
      navigation.navigate('RecordEntry', {patientId, entryId});
    }
  }

  const list = (
    <PagedList
      {...listProps}
      getKey={entry => entry.id}
      renderItem={entry => (
        <StaffEntryRow
          entry={entry}
          isSelected={isWide && entry.id === selectedId}
          onPress={() => openEntry(entry.id)}
        />
      )}
    />
  );
  if (listProps.items.length === 0) {
    return list;
  }
  return (
    <SplitView
      list={list}
      detail={
        selectedId && (
          <EntryPane
            key={selectedId}
            patientId={patientId}
            entryId={selectedId}
            onClose={() => setSelectedId(undefined)}
          />
        )
      }
      placeholder={<EntryPlaceholder />}
    />
  );
}
