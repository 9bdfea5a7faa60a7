import {useContext} from 'react';
import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {BackgroundContext} from './screenContext';

export function SectionHeading({title}: {title: string}): ReactElement {
  const isOnBrand = useContext(BackgroundContext) === 'brand';
  return (
    <AppText
      role="heading"
      variant={isOnBrand ? 'heading' : 'bodyStrong'}
      color={isOnBrand ? 'onBrand' : 'accentText'}>
      {title}
    </AppText>
  );
}
