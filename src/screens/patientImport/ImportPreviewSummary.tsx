import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateOrder, ImportPreview} from '../../api/patientImport';
import {AppText, Card, Notice, RadioGroup} from '../../components';
import {ImportTotals} from './ImportTotals';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface ImportPreviewSummaryProps {
  preview: ImportPreview;
  dateOrder: DateOrder | undefined;
  onChangeDateOrder: (dateOrder: DateOrder) => void;
}

export function ImportPreviewSummary({
  preview: {counts, rows, ignoredColumns, needsDateOrder},
  dateOrder,
  onChangeDateOrder,
}: ImportPreviewSummaryProps): ReactElement {
  const {t} = useTranslation('patientImport');
  const {problem, added, changed, unchanged} = counts;
  const rowCount = problem + added + changed + unchanged;
  return (
    <>
      {problem > 0 ? (
        <Notice
          tone="danger"
          title={t('preview.problemCount', {count: problem})}
          message={t('preview.fixProblems')}
        />
      ) : (
        <Notice
          tone="success"
          message={t(added + changed > 0 ? 'preview.ready' : 'preview.same')}
        />
      )}
      {(needsDateOrder || dateOrder) && (
        <Card>
          <RadioGroup
            label={t('dateOrder.label')}
            options={DATE_ORDERS.map(value => ({
              value,
              label: t(`dateOrder.${value}.label`),
              description: t(`dateOrder.${value}.example`),
            }))}
            value={dateOrder}
            onChange={onChangeDateOrder}
          />
        </Card>
      )}
      <ImportTotals counts={counts} />
      {ignoredColumns.length > 0 && (
        <AppText variant="small" color="secondaryText">
          {t('preview.ignoredColumns', {columns: ignoredColumns.join(', ')})}
        </AppText>
      )}
      {rowCount > rows.length && (
        <AppText variant="small" color="secondaryText">
          {t('preview.partialList', {shownCount: rows.length, rowCount})}
        </AppText>
      )}
    </>
  );
}
