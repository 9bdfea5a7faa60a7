import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  MAX_TEMPLATE_TITLE_LENGTH,
  type ReplyTemplateFields,
} from '../../../api/replyTemplates';
import {MAX_BODY_LENGTH} from '../../../api/threads';
import {
  Button,
  ConfirmDialog,
  FailureNotice,
  FormTextField,
  ScrollScreen,
  showConfirmationToast,
} from '../../../components';
import {
  useDeleteTemplate,
  useSaveTemplate,
} from '../../../hooks/replyTemplates';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {getFailureMessage} from '../../../i18n';
import type {ScreenProps} from '../../../types/routes';

const NOT_BLANK = {required: true, pattern: /\S/};

export function TemplateFormScreen({
  navigation,
  route,
}: ScreenProps<'ReplyTemplateForm'>): ReactElement {
  const {template} = route.params;
  const {t} = useTranslation(['inbox', 'common']);
  const {control, handleSubmit, formState} = useForm<ReplyTemplateFields>({
    defaultValues: {title: template?.title ?? '', body: template?.body ?? ''},
  });
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(formState.isDirty);
  const saving = useSaveTemplate(template?.id);
  const deletion = useDeleteTemplate();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  function leaveScreen(message: string): void {
    showConfirmationToast(message);
    setIsDeleteOpen(false);
    allowLeave();
    navigation.goBack();
  }

  const submitForm = handleSubmit(fields =>
    saving.mutate(fields, {onSuccess: () => leaveScreen(t('templates.saved'))}),
  );

  return (
    <ScrollScreen
      title={t(template ? 'templates.editTitle' : 'templates.add')}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureNotice error={saving.error} />
          <Button
            label={t('common:actions.save')}
            isLoading={saving.isPending}
            onPress={() => submitForm()}
          />
        </>
      }>
      <FormTextField
        control={control}
        name="title"
        rules={NOT_BLANK}
        label={t('templates.name')}
        hint={t('templates.nameHint')}
        maxLength={MAX_TEMPLATE_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="body"
        rules={NOT_BLANK}
        label={t('templates.text')}
        hint={t('templates.textHint')}
        maxLength={MAX_BODY_LENGTH}
        multiline
      />
      {template && (
        <>
          <Button
            label={t('templates.delete')}
            icon="delete-outline"
            variant="dangerOutline"
            onPress={() => setIsDeleteOpen(true)}
          />
          <ConfirmDialog
            isVisible={isDeleteOpen}
            title={t('templates.deleteTitle')}
            message={t('templates.deleteMessage', {title: template.title})}
            confirmLabel={t('templates.delete')}
            cancelLabel={t('templates.keep')}
            isDestructive
            isLoading={deletion.isPending}
            error={
              deletion.error ? getFailureMessage(deletion.error) : undefined
            }
            onConfirm={() =>
              deletion.mutate(template.id, {
                onSuccess: () => leaveScreen(t('templates.deleted')),
              })
            }
            onCancel={() => setIsDeleteOpen(false)}
          />
        </>
      )}
      {discardDialog}
    </ScrollScreen>
  );
}
