import {type ReactElement, useState} from 'react';
import {getFailureMessage} from '../i18n';
import {ConfirmDialog} from './ConfirmDialog';
import type {IconName} from './Icon';
import {MenuRow} from './MenuRow';

interface ConfirmedMenuRowProps {
  label: string;
  description: string;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A menu row that asks before it calls `onConfirm`, and shows a failure in its dialog. */
export function ConfirmedMenuRow({
  label,
  description,
  onConfirm,
  ...dialogProps
}: ConfirmedMenuRowProps): ReactElement {
  const [dialog, setDialog] = useState<{
    isLoading?: boolean;
    error?: string;
  } | null>(null);

  async function confirmAction(): Promise<void> {
    setDialog({isLoading: true});
    try {
      await onConfirm();
      setDialog(null);
    } catch (error) {
      setDialog({error: getFailureMessage(error)});
    }
  }

  return (
    <>
      <MenuRow
        icon={dialogProps.icon}
        label={label}
        description={description}
        isDestructive={dialogProps.isDestructive}
        onPress={() => setDialog({})}
      />
      <ConfirmDialog
        {...dialogProps}
        {...dialog}
        isVisible={dialog !== null}
        onConfirm={confirmAction}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
