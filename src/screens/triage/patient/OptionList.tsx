import type {ReactElement} from 'react';
import type {TriageOption} from '../../../api/triage';
import {RadioGroup} from '../../../components';
import {useTriageText} from '../../../hooks/triage';

const MAX_SEPARATE_OPTION_COUNT = 5;

export interface OptionListProps {
  label: string;
  options: TriageOption[];
  selectedId: string | undefined;
  onSelect: (optionId: string) => void;
}

export function OptionList({
  label,
  options,
  selectedId,
  onSelect,
}: OptionListProps): ReactElement {
  const localize = useTriageText();
  return (
    <RadioGroup
      label={label}
      isLabelHidden
      isJoined={options.length > MAX_SEPARATE_OPTION_COUNT}
      options={options.map(({id, text}) => ({
        value: id,
        label: localize(text),
      }))}
      value={selectedId}
      onChange={onSelect}
    />
  );
}
