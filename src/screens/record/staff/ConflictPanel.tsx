import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow, Divider, Notice} from '../../../components';

interface ConflictPanelProps {
  authorName: string;
  onKeepMine: () => void;
  onUseTheirs: () => void;
  /** The colleague's version. */
  children: ReactNode;
}

export function ConflictPanel({
  authorName,
  onKeepMine,
  onUseTheirs,
  children,
}: ConflictPanelProps): ReactElement {
  const {t} = useTranslation('record');
  return (
    <>
      <Notice
        tone="danger"
        title={t('conflict.title', {name: authorName})}
        message={t('conflict.message')}
      />
      {children}
      <ButtonRow
        buttons={[
          {
            label: t('conflict.useTheirs'),
            variant: 'outline',
            onPress: onUseTheirs,
          },
          {
            label: t('conflict.keepMine'),
            variant: 'outline',
            onPress: onKeepMine,
          },
        ]}
      />
      <Divider />
    </>
  );
}
