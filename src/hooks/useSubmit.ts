import { useRef, useState } from 'react';
import { explainFailure } from '../utils';

export interface Submission {
  /** Why the last try was refused, to show beside the field. */
  error: string | null;
  submit(): Promise<void>;
}

/** A form's save. The rules are in the service that it calls. */
export function useSubmit(save: () => Promise<unknown>): Submission {
  const [error, setError] = useState<string | null>(null);
  const isBusy = useRef(false);

  async function submit(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setError(await save().then(() => null, explainFailure));
    isBusy.current = false;
  }

  return { error, submit };
}
