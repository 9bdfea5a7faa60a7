import type {ReactElement} from 'react';
import type {TriageOption} from '../../../api/triage';
import {RadioGroup} from '../../../components';
import {useTriageText} from '../../../hooks/triage';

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
      options={options.map(({id, text}) => ({
        value: id,
        label: localize(text),
      }))}
      value={selectedId}
      onChange={onSelect}
    />
  );
}
