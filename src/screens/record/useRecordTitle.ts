import {useTranslation} from 'react-i18next';
import {useLayout} from '../../theme';
import type {RecordSection} from '../../types/routes/record';

/** Five tab labels have no room to grow, so with large text the header names the section. */
export function useRecordTitle(): (section: RecordSection) => string {
  const {t} = useTranslation('record');
  const {isLargeText} = useLayout();
  return section => t(isLargeText ? `sections.${section}.tab` : 'title');
}
