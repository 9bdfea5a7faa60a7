import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  BottomSheet,
  Button,
  EmptyState,
  Icon,
  Pill,
  QueryView,
  Touchable,
} from '../../../components';
import {useDrafts} from '../../../hooks/drafts';
import {useTemplates} from '../../../hooks/replyTemplates';
import type {DraftTarget} from '../../../services/Drafts';
import {sizes, useLayout} from '../../../theme';
import {fillTemplate} from './fillTemplate';
import {TemplateCard} from './TemplateCard';

interface TemplatePickerProps {
  /** The draft to which the chosen text is appended. */
  target: DraftTarget;
  patientName: string;
  /** Shows a full button in place of the small one beside a composer. */
  isProminent?: boolean;
  onInserted?: () => void;
}

function TemplateChoices({
  patientName,
  onChoose,
}: {
  patientName: string;
  onChoose: (text: string) => void;
}): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <QueryView query={useTemplates()}>
      {templates =>
        templates.length === 0 ? (
          <EmptyState
            icon="text-box-plus-outline"
            title={t('templates.emptyTitle')}
            message={t('templates.emptyMessage')}
          />
        ) : (
          templates.map(({id, title, body}) => {
            const text = fillTemplate(body, patientName);
            return (
              <TemplateCard
                key={id}
                title={title}
                body={text}
                onPress={() => onChoose(text)}
              />
            );
          })
        )
      }
    </QueryView>
  );
}

export function TemplatePicker({
  target,
  patientName,
  isProminent,
  onInserted,
}: TemplatePickerProps): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  const {isLargeText} = useLayout();
  const drafts = useDrafts();
  const [isOpen, setIsOpen] = useState(false);

  function insertText(text: string): void {
    drafts.appendText(target, text);
    setIsOpen(false);
    onInserted?.();
  }

  function editTemplates(): void {
    setIsOpen(false);
    navigation.navigate('ReplyTemplates');
  }

  return (
    <>
      {isProminent ? (
        <Button
          label={t('templates.use')}
          icon="text-box-outline"
          variant="outline"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Touchable
          label={t('templates.open')}
          onPress={() => setIsOpen(true)}
          style={styles.smallButton}>
          {isLargeText ? (
            <Icon name="text-box-outline" size={32} />
          ) : (
            <Pill label={t('templates.open')} />
          )}
        </Touchable>
      )}
      <BottomSheet
        isVisible={isOpen}
        title={t('templates.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('templates.manage')}
            icon="pencil-outline"
            variant="outline"
            onPress={editTemplates}
          />
        }>
        <TemplateChoices patientName={patientName} onChoose={insertText} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  smallButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
