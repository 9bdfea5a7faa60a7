import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_BODY_LENGTH} from '../../api/threads';
import {AppText} from '../../components';

const COUNTER_MIN_LENGTH = MAX_BODY_LENGTH - 200;

/** The input has no maxLength, which would cut off pasted text unnoticed. */
export function LengthCounter({body}: {body: string}): ReactElement | null {
  const {t} = useTranslation();
  const {length} = body.trim();
  return length < COUNTER_MIN_LENGTH ? null : (
    <AppText
      variant="captionStrong"
      align="right"
      color={length > MAX_BODY_LENGTH ? 'dangerText' : 'secondaryText'}>
      {t('fields.characterCount', {length, maxLength: MAX_BODY_LENGTH})}
    </AppText>
  );
}
