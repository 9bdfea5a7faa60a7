import {useRef} from 'react';
import {createUuid} from '../utils/createUuid';

interface ClientIdSource {
  /** Returns the same id while `input` is unchanged, so the server can recognise a retry. */
  getClientId: (input: unknown) => string;
  /** Call after a success, so that the same input can be submitted as a new write. */
  resetClientId: () => void;
}

export function useClientId(): ClientIdSource {
  const latest = useRef<{inputJson: string; clientId: string}>(null);
  return {
    getClientId(input) {
      const inputJson = JSON.stringify(input);
      if (latest.current?.inputJson !== inputJson) {
        latest.current = {inputJson, clientId: createUuid()};
      }
      return latest.current.clientId;
    },
    resetClientId() {
      latest.current = null;
    },
  };
}
