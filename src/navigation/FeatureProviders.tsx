import type {PropsWithChildren, ReactNode} from 'react';
import {SIGNED_IN_FEATURES} from './routes';

/** Nests the `Provider` of each feature that has one. */
export function FeatureProviders({children}: PropsWithChildren): ReactNode {
  return SIGNED_IN_FEATURES.reduceRight(
    (content, {Provider}) =>
      Provider ? <Provider>{content}</Provider> : content,
    children,
  );
}
