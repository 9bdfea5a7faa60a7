import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  MenuGroup,
  MenuRow,
  RadioGroup,
  showFailureToast,
} from '../../components';
import {useServices} from '../../context/ServicesProvider';
import {useStore} from '../../context/useStore';
import {LANGUAGES} from '../../i18n';
import type {Preferences} from '../../services/DevicePreferences';
import {TEXT_SIZES} from '../../theme';

const LANGUAGE_CHOICES = ['device', ...LANGUAGES] as const;

export function DisplayGroup(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {preferences} = useServices();
  const {language, textSize} = useStore(preferences.values);
  const [openSheet, setOpenSheet] = useState<keyof Preferences | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const sheetProps = {
    onClose: closeSheet,
    footer: <Button label={t('common:actions.done')} onPress={closeSheet} />,
  };

  function savePreferences(changes: Partial<Preferences>): void {
    preferences.update(changes).catch(showFailureToast);
  }

  return (
    <>
      <MenuGroup title={t('groups.display')}>
        <MenuRow
          icon="translate"
          label={t('language.label')}
          value={t(`language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <MenuRow
          icon="format-size"
          label={t('textSize.label')}
          value={t(`textSize.${textSize}`)}
          onPress={() => setOpenSheet('textSize')}
        />
      </MenuGroup>
      <BottomSheet
        isVisible={openSheet === 'language'}
        title={t('language.label')}
        {...sheetProps}>
        <RadioGroup
          isLabelHidden
          label={t('language.label')}
          options={LANGUAGE_CHOICES.map(value => ({
            value,
            label: t(`language.${value}`),
          }))}
          value={language}
          onChange={value => savePreferences({language: value})}
        />
      </BottomSheet>
      <BottomSheet
        isVisible={openSheet === 'textSize'}
        title={t('textSize.label')}
        {...sheetProps}>
        <RadioGroup
          isLabelHidden
          label={t('textSize.label')}
          options={TEXT_SIZES.map(value => ({
            value,
            label: t(`textSize.${value}`),
          }))}
          value={textSize}
          onChange={value => savePreferences({textSize: value})}
        />
      </BottomSheet>
    </>
  );
}
