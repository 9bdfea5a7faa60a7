import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, FactRow, Notice, SectionCard} from '../../components';

const FACTS = [
  {name: 'format', icon: 'file-delimited-outline'},
  {name: 'required', icon: 'table-column'},
  {name: 'optional', icon: 'table-column-plus-after'},
  {name: 'limit', icon: 'scale'},
] as const;

export function ImportInstructions(): ReactElement {
  const {t} = useTranslation('patientImport');
  return (
    <>
      <AppText>{t('intro.message')}</AppText>
      <SectionCard title={t('intro.fileTitle')} icon="file-table-outline">
        {FACTS.map(({name, icon}) => (
          <FactRow
            key={name}
            icon={icon}
            label={t(`intro.${name}.label`)}
            value={t(`intro.${name}.value`)}
          />
        ))}
      </SectionCard>
      <Notice title={t('intro.repeatTitle')} message={t('intro.repeat')} />
    </>
  );
}
