import type {ReactElement} from 'react';
import {useScreenReaderFocus} from './accessibility';
import {AppText} from './AppText';
import type {AppTextProps} from './AppText';

/** A heading that takes screen-reader focus when it appears or its title changes. */
export function FocusedHeading({
  title,
  ...textProps
}: Omit<AppTextProps, 'children' | 'ref'> & {title: string}): ReactElement {
  const headingRef = useScreenReaderFocus(title);
  return (
    <AppText ref={headingRef} role="heading" variant="title" {...textProps}>
      {title}
    </AppText>
  );
}
