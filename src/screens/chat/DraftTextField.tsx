import type {ReactElement} from 'react';
import {TextField, type TextFieldProps} from '../../components';
import {useDraft, useDrafts} from '../../hooks/drafts';
import type {DraftTarget} from '../../services/Drafts';

/** A multiline field whose text is a draft, so it survives navigation and a restart. */
export function DraftTextField({
  target,
  onChangeText,
  ...fieldProps
}: Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  target: DraftTarget;
  onChangeText?: (text: string) => void;
}): ReactElement {
  const drafts = useDrafts();
  return (
    <TextField
      {...fieldProps}
      multiline
      value={useDraft(target).body}
      onChangeText={body => {
        drafts.update(target, {body});
        onChangeText?.(body);
      }}
    />
  );
}
