import {
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
} from 'react';
import {type Language, LANGUAGES, setLanguage} from '../i18n';
import {PaletteProvider} from '../theme';
import {useServices} from './ServicesProvider';
import {useStore} from './useStore';

function findDeviceLanguage(languageTags: string[]): Language {
  const languages = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return languages.at(0) ?? 'en';
}

/** Applies the chosen language and text size. */
export function AppearanceProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {adapters, preferences, isForeground} = useServices();
  const {language, textSize} = useStore(preferences.values);

  useLayoutEffect(() => {
    const applyLanguage = (): void => {
      void setLanguage(
        language === 'device'
          ? findDeviceLanguage(adapters.device.getLanguageTags())
          : language,
      );
    };
    applyLanguage();
    // Android changes the device language without restarting the app.
    return isForeground.subscribe(applyLanguage);
  }, [adapters, isForeground, language]);

  return <PaletteProvider textSize={textSize}>{children}</PaletteProvider>;
}
