import axios from 'axios';
import {type ReactElement, useState} from 'react';

interface Activation {
  practiceCode: string;
  birthDate: string;
  code: string;
}

interface ActivationPanelProps {
  onIssue: () => void;
}

export function ActivationPanel({onIssue}: ActivationPanelProps): ReactElement {
  const [activation, setActivation] = useState<Activation | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function issueActivationCode(): Promise<void> {
    try {
      const response = await axios.post<Activation>('/dev/activation-code');
      setActivation(response.data);
      setHasFailed(false);
      onIssue();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <section>
      <h2>Start as a new patient</h2>
      <button className="action" onClick={issueActivationCode}>
        Get a fresh activation code
      </button>
      {hasFailed && (
        <p role="alert">
          The server did not answer. Check that it is running and try again.
        </p>
      )}
      {activation && (
        <dl aria-live="polite">
          <dt>Practice code</dt>
          <dd>{activation.practiceCode}</dd>
          <dt>Date of birth</dt>
          <dd>{activation.birthDate.split('-').reverse().join('-')}</dd>
          <dt>Activation code</dt>
          <dd>{activation.code}</dd>
        </dl>
      )}
    </section>
  );
}
