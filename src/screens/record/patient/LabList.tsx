import {type ReactElement, useState} from 'react';
import type {RecordEntry} from '../../../api/record';
import {PagedList, type PagedListProps} from '../../../components';
import {groupLabSeries, type LabSeries} from '../../../services/labResults';
import {EarlierResultsSheet} from './EarlierResultsSheet';
import {LabCard} from './LabCard';
import {moveMatchToFront} from './moveMatchToFront';

type Series = LabSeries<RecordEntry>;

interface LabListProps extends Pick<PagedListProps<Series>, 'query' | 'empty'> {
  entries: RecordEntry[];
  newEntryId?: string;
}

/** One card for each test. The first starts expanded. */
export function LabList({
  entries,
  newEntryId,
  ...listProps
}: LabListProps): ReactElement {
  const [expandedByKey, setExpandedByKey] = useState<Record<string, boolean>>(
    {},
  );
  const [historyKey, setHistoryKey] = useState<string>();
  const items = moveMatchToFront(groupLabSeries(entries), ({latest, earlier}) =>
    [latest, ...earlier].some(entry => entry.id === newEntryId),
  );
  const history = items.find(series => series.key === historyKey);

  function renderSeries(series: Series): ReactElement {
    const isExpanded = expandedByKey[series.key] ?? series === items[0];
    return (
      <LabCard
        series={series}
        isNew={series.latest.id === newEntryId}
        isExpanded={isExpanded}
        onToggle={() =>
          setExpandedByKey({...expandedByKey, [series.key]: !isExpanded})
        }
        onShowEarlier={() => setHistoryKey(series.key)}
      />
    );
  }

  return (
    <>
      <PagedList
        {...listProps}
        items={items}
        getKey={series => series.key}
        renderItem={renderSeries}
      />
      {history && (
        <EarlierResultsSheet
          series={history}
          newEntryId={newEntryId}
          onClose={() => setHistoryKey(undefined)}
        />
      )}
    </>
  );
}
