import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, View} from 'react-native';
import {Button} from '../../components';
import {useDraft} from '../../hooks/drafts';
import type {DraftTarget} from '../../services/Drafts';
import {spacing} from '../../theme';
import {DraftFiles} from '../attachments/DraftFiles';
import {useUploadSheet} from '../attachments/useUploadSheet';
import {DraftTextField} from './DraftTextField';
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
  const draft = useDraft(target);
  const {openUploadSheet, uploadSheet} = useUploadSheet(target);
  return (
    <View style={styles.field}>
      <DraftTextField ref={ref} target={target} label={label} error={error} />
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
