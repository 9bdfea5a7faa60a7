import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ListScreen} from '../../../components';
import {useTemplates} from '../../../hooks/replyTemplates';
import type {ScreenProps} from '../../../types/routes';
import {TemplateCard} from './TemplateCard';

export function TemplateListScreen({
  navigation,
}: ScreenProps<'ReplyTemplates'>): ReactElement {
  const {t} = useTranslation('inbox');
  const query = useTemplates();
  const addAction = {
    label: t('templates.add'),
    onPress: () => navigation.navigate('ReplyTemplateForm', {}),
  };
  return (
    <ListScreen
      title={t('templates.title')}
      subtitle={t('templates.subtitle')}
      onBack={navigation.goBack}
      query={query}
      items={query.data ?? []}
      getKey={template => template.id}
      renderItem={template => (
        <TemplateCard
          title={template.title}
          body={template.body}
          onPress={() => navigation.navigate('ReplyTemplateForm', {template})}
        />
      )}
      floatingButton={{...addAction, icon: 'plus'}}
      empty={
        <EmptyState
          icon="text-box-plus-outline"
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}
