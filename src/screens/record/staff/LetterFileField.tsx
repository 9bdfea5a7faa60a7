import type {ReactElement} from 'react';
import {type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, FieldFrame, MenuGroup, MenuRow} from '../../../components';
import type {useLetterUpload} from '../../../hooks/useLetterUpload';
import {getFailureMessage} from '../../../i18n';
import {useOpenLetter} from '../useOpenLetter';
import type {EntryFormValues} from './entryFormValues';

interface LetterFileFieldProps {
  form: UseFormReturn<EntryFormValues>;
  upload: ReturnType<typeof useLetterUpload>;
}

export function LetterFileField({
  form: {control, setValue},
  upload,
}: LetterFileFieldProps): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  const openLetter = useOpenLetter();
  const file = useWatch({control, name: 'file'});

  function setFile(
    attachmentId: string | null,
    attachmentFileName: string | null,
  ): void {
    setValue('file', {attachmentId, attachmentFileName}, {shouldDirty: true});
  }

  function pickFile(): void {
    upload.mutate(undefined, {
      onSuccess: uploaded =>
        uploaded && setFile(uploaded.id, uploaded.fileName),
    });
  }

  return (
    <FieldFrame
      label={t('common:fields.optional', {label: t('form.file')})}
      hint={t('form.fileHint')}
      error={upload.error ? getFailureMessage(upload.error) : undefined}>
      {file.attachmentFileName ? (
        <MenuGroup>
          <MenuRow
            icon="file-pdf-box"
            label={file.attachmentFileName}
            onPress={() => openLetter(file)}
          />
          <MenuRow
            icon="trash-can-outline"
            label={t('form.removeFile')}
            isDestructive
            onPress={() => setFile(null, null)}
          />
        </MenuGroup>
      ) : (
        <Button
          label={t('form.chooseFile')}
          variant="outline"
          icon="paperclip"
          isLoading={upload.isPending}
          onPress={pickFile}
        />
      )}
    </FieldFrame>
  );
}
