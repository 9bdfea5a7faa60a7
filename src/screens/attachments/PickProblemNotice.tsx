import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useAdapters} from '../../hooks/useAdapters';
import type {PickProblem} from '../../hooks/useAttachmentPicker';
import {useAttachmentLimits} from './useAttachmentLimits';

export function PickProblemNotice({
  problem,
}: {
  problem: PickProblem;
}): ReactElement {
  const {t} = useTranslation(['attachments', 'common']);
  const {device} = useAdapters();
  const limits = useAttachmentLimits();
  if (problem.status === 'rejected') {
    const {rejections} = problem;
    const lines = rejections.map(
      ({fileName, reason}) => `${fileName}: ${t(`problem.${reason}`, limits)}`,
    );
    return (
      <Notice
        tone="danger"
        title={t('problem.rejectedTitle', {count: rejections.length})}
        message={lines.join('\n')}
      />
    );
  }
  if (problem.status === 'denied') {
    return (
      <Notice
        tone="danger"
        message={t(
          problem.source === 'camera'
            ? 'problem.cameraDenied'
            : 'problem.filesDenied',
        )}
        action={{
          label: t('common:actions.openSettings'),
          onPress: () => device.openSettings(),
        }}
      />
    );
  }
  return <Notice tone="danger" message={t(`problem.${problem.status}`)} />;
}
