import { useState } from 'react';

import type { ServiceThunk } from '../store/thunks';
import type { Failure } from '../types/failure';
import { useAppDispatch } from './storeHooks';

interface ServiceAction<Result, Argument> {
  /** Resolves to null when the action fails or is canceled. */
  run(argument: Argument): Promise<Result | null>;
  isPending: boolean;
  failure: Failure | null;
}

/** Runs a thunk for a button, which shows its own pending and failed states. */
export function useServiceAction<Result, Argument>(
  thunk: ServiceThunk<Result, Argument>,
): ServiceAction<Result, Argument> {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(argument: Argument): Promise<Result | null> {
    setIsPending(true);
    setFailure(null);
    // The thunk's parameter is a conditional type, which a generic Argument cannot satisfy.
    const action = await dispatch(thunk(argument as never));
    setIsPending(false);
    if (thunk.fulfilled.match(action)) return action.payload;
    setFailure(action.payload ?? null);
    return null;
  }

  return { run, isPending, failure };
}
