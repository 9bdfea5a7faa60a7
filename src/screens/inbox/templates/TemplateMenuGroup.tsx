import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow} from '../../../components';

export function TemplateMenuGroup(): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="text-box-outline"
        label={t('templates.title')}
        onPress={() => navigation.navigate('ReplyTemplates')}
      />
    </MenuGroup>
  );
}
