import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  BottomSheet,
  type IconName,
  MenuRow,
  Notice,
} from '../../components';
import {useDraft} from '../../hooks/drafts';
import {
  type AttachmentSource,
  useAttachmentPicker,
} from '../../hooks/useAttachmentPicker';
import type {DraftTarget} from '../../services/Drafts';
import {PickProblemNotice} from './PickProblemNotice';
import {useAttachmentLimits} from './useAttachmentLimits';

const SOURCES: {source: AttachmentSource; icon: IconName}[] = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'library', icon: 'image-multiple-outline'},
  {source: 'file', icon: 'file-document-outline'},
];

interface UploadSheetProps {
  target: DraftTarget;
  onClose: () => void;
}

/** Stays open until the picked files are in the draft, so a message cannot leave without them. */
export function UploadSheet({target, onClose}: UploadSheetProps): ReactElement {
  const {t} = useTranslation('attachments');
  const limits = useAttachmentLimits();
  const isFull = useDraft(target).files.length >= limits.count;
  const {pickFiles, problem} = useAttachmentPicker(target, onClose);
  return (
    <BottomSheet isVisible title={t('attach')} onClose={onClose}>
      {problem && <PickProblemNotice problem={problem} />}
      {isFull ? (
        <Notice message={t('full', limits)} />
      ) : (
        <View>
          <AppText variant="small" color="secondaryText">
            {t('limits', limits)}
          </AppText>
          {SOURCES.map(({source, icon}) => (
            <MenuRow
              key={source}
              label={t(`sources.${source}`)}
              icon={icon}
              onPress={() => pickFiles(source)}
            />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}
