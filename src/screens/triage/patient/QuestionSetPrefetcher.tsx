import type {PropsWithChildren, ReactNode} from 'react';
import {useQuestionSetPrefetch} from '../../../hooks/triage';

export function QuestionSetPrefetcher({
  children,
}: PropsWithChildren): ReactNode {
  useQuestionSetPrefetch();
  return children;
}
