import {useState} from 'react';
import {MAX_LETTER_COUNT} from '../../../api/activationLetters';

interface RecipientSelection {
  selectedIds: ReadonlySet<string>;
  /** Selects no more than one print run holds. */
  setSelected: (patientIds: string[], isSelected: boolean) => void;
  clearSelection: () => void;
}

export function useRecipientSelection(): RecipientSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );

  function setSelected(patientIds: string[], isSelected: boolean): void {
    setSelectedIds(current => {
      const ids = isSelected
        ? [...new Set([...current, ...patientIds])]
        : [...current].filter(id => !patientIds.includes(id));
      return new Set(ids.slice(0, MAX_LETTER_COUNT));
    });
  }

  return {
    selectedIds,
    setSelected,
    clearSelection: () => setSelectedIds(new Set()),
  };
}
