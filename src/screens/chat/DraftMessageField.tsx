import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, View} from 'react-native';
import {Button, TextField} from '../../components';
import {useDraft, useDrafts} from '../../hooks/drafts';
import type {DraftTarget} from '../../services/Drafts';
import {spacing} from '../../theme';
import {DraftFiles} from '../attachments/DraftFiles';
import {useUploadSheet} from '../attachments/useUploadSheet';
import {LengthCounter} from './LengthCounter';

interface DraftMessageFieldProps {
  target: DraftTarget;
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** The text and attachments of a thread's first message. */
export function DraftMessageField({
  target,
  label,
  error,
  ref,
}: DraftMessageFieldProps): ReactElement {
  const {t} = useTranslation('attachments');
  const drafts = useDrafts();
  const draft = useDraft(target);
  const {openUploadSheet, uploadSheet} = useUploadSheet(target);
  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={label}
        value={draft.body}
        onChangeText={body => drafts.update(target, {body})}
        error={error}
        multiline
      />
      <LengthCounter body={draft.body} />
      <DraftFiles target={target} />
      <Button
        label={t('attach')}
        icon="paperclip"
        variant="outline"
        onPress={openUploadSheet}
      />
      {uploadSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.md},
});
