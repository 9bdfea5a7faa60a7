import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, InputBox, Notice} from '../../components';
import {useDraft, useDrafts} from '../../hooks/drafts';
import {
  type Draft,
  type DraftTarget,
  findDraftProblem,
} from '../../services/Drafts';
import {sizes, spacing} from '../../theme';
import {DraftFiles} from '../attachments/DraftFiles';
import {useUploadSheet} from '../attachments/useUploadSheet';
import {LengthCounter} from './LengthCounter';

interface ComposerProps {
  target: DraftTarget;
  placeholder: string;
  onSend: (content: Pick<Draft, 'body' | 'files'>) => void;
}

/** It alone subscribes to the draft, so typing re-renders nothing around it. */
export function Composer({
  target,
  placeholder,
  onSend,
}: ComposerProps): ReactElement {
  const {t} = useTranslation(['chat', 'attachments', 'common']);
  const drafts = useDrafts();
  const draft = useDraft(target);
  const {openUploadSheet, uploadSheet} = useUploadSheet(target);
  const problem = findDraftProblem(draft);
  const isInvalid = problem !== null && problem !== 'empty';

  function sendDraft(): void {
    // The second press of a double tap finds the draft empty.
    if (findDraftProblem(drafts.get(target)) === null) {
      const {body, files} = drafts.take(target);
      onSend({body, files});
    }
  }

  return (
    <View style={styles.composer}>
      <DraftFiles target={target} />
      {isInvalid && <Notice tone="danger" message={t(`composer.${problem}`)} />}
      <LengthCounter body={draft.body} />
      <View style={styles.row}>
        <IconButton
          label={t('attachments:attach')}
          icon="paperclip"
          size={sizes.control}
          onPress={openUploadSheet}
        />
        <View style={styles.inputBox}>
          <InputBox
            label={t('composer.label')}
            placeholder={placeholder}
            value={draft.body}
            onChangeText={body => drafts.update(target, {body})}
            multiline
            isRounded
            isInvalid={isInvalid}
            style={styles.input}
          />
        </View>
        <IconButton
          label={t('common:actions.send')}
          icon="send"
          color="onPrimary"
          fill="primary"
          size={sizes.control}
          disabledReason={problem ? t(`composer.${problem}`) : undefined}
          onPress={sendDraft}
        />
      </View>
      {uploadSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end', marginLeft: -spacing.md},
  inputBox: {flex: 1, marginRight: spacing.sm},
  // The margin keeps scrolled text clear of the rounded border.
  input: {
    alignSelf: 'center',
    maxHeight: 124,
    marginVertical: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
