export const PIN_LENGTH = 5;

/** A PIN is exactly PIN_LENGTH digits that are not all the same. */
export function isValidPin(pin: string): boolean {
  return (
    pin.length === PIN_LENGTH && /^\d+$/.test(pin) && new Set(pin).size > 1
  );
}
