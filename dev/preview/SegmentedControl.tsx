import type {ReactElement} from 'react';

interface SegmentedControlProps {
  label: string;
  options: {value: string; label: string}[];
  value: string;
  onChange: (value: string) => void;
}

export function SegmentedControl({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps): ReactElement {
  return (
    <div className="segments" role="group" aria-label={label}>
      <span>{label}</span>
      {options.map(option => (
        <button
          key={option.value}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}>
          {option.label}
        </button>
      ))}
    </div>
  );
}
