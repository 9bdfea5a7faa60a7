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
  const [attachmentId, attachmentFileName] = useWatch({
    control,
    name: ['attachmentId', 'attachmentFileName'],
  });

  function setFile(id: string | null, fileName: string | null): void {
    setValue('attachmentId', id, {shouldDirty: true});
    setValue('attachmentFileName', fileName, {shouldDirty: true});
  }

  function pickFile(): void {
    upload.mutate(undefined, {
      onSuccess: file => file && setFile(file.id, file.fileName),
    });
  }

  return (
    <FieldFrame
      label={t('common:fields.optional', {label: t('form.file')})}
      hint={t('form.fileHint')}
      error={upload.error ? getFailureMessage(upload.error) : undefined}>
      {attachmentFileName ? (
        <MenuGroup>
          <MenuRow
            icon="file-pdf-box"
            label={attachmentFileName}
            onPress={() => openLetter({attachmentId, attachmentFileName})}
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
