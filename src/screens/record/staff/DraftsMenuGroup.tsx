import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow} from '../../../components';
import {useRecordDrafts} from '../../../hooks/staffRecord';

/** The row of the More tab, for assistants and GPs. */
export function DraftsMenuGroup(): ReactElement {
  const {t} = useTranslation('record');
  const navigation = useNavigation();
  const {query} = useRecordDrafts();
  return (
    <MenuGroup>
      <MenuRow
        icon="file-edit-outline"
        label={t('drafts.title')}
        description={t('drafts.description')}
        count={query.data?.pages[0].totalCount}
        onPress={() => navigation.navigate('RecordDrafts')}
      />
    </MenuGroup>
  );
}
