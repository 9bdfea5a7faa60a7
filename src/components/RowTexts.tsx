import type {ReactElement} from 'react';
import {AppText, MAX_CONTROL_TEXT_SCALE} from './AppText';
import type {AppTextProps} from './AppText';

interface RowTextsProps extends Pick<AppTextProps, 'variant' | 'color'> {
  label: string;
  description?: string;
}

/** The label and description of a menu row or a choice row. */
export function RowTexts({
  label,
  description,
  ...labelProps
}: RowTextsProps): ReactElement {
  return (
    <>
      <AppText {...labelProps} maxScale={MAX_CONTROL_TEXT_SCALE}>
        {label}
      </AppText>
      {description ? (
        <AppText
          variant="small"
          color="secondaryText"
          maxScale={MAX_CONTROL_TEXT_SCALE}>
          {description}
        </AppText>
      ) : null}
    </>
  );
}
