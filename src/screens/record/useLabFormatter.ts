import {useTranslation} from 'react-i18next';
import type {EntryContent} from '../../api/record';
import {useLanguage} from '../../i18n';

interface LabFormatter {
  /** 8.4 or 8,4, with the precision that was entered */
  formatNumber: (number: string) => string;
  /** 8.4 mmol/L, or '' without a value */
  formatResult: (entry: EntryContent) => string;
  /** range 20–42, or '' without a bound */
  formatRange: (entry: EntryContent) => string;
  /** Above range, or '' when that is not known */
  formatStatus: (entry: EntryContent) => string;
}

export function useLabFormatter(): LabFormatter {
  const {t} = useTranslation('record');
  const language = useLanguage();

  function formatNumber(number: string): string {
    return language === 'nl' ? number.replace('.', ',') : number;
  }

  function formatRange({referenceLow, referenceHigh}: EntryContent): string {
    const low = formatNumber(referenceLow);
    const high = formatNumber(referenceHigh);
    if (low) {
      return high ? t('lab.range', {low, high}) : t('lab.rangeFrom', {low});
    }
    return high ? t('lab.rangeTo', {high}) : '';
  }

  return {
    formatNumber,
    formatRange,
    formatResult: ({labValue, labUnit}) =>
      labValue && `${formatNumber(labValue)} ${labUnit}`.trim(),
    formatStatus: ({rangeStatus}) =>
      rangeStatus ? t(`lab.status.${rangeStatus}`) : '',
  };
}
