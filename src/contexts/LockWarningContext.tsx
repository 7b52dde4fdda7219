import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useState,
} from 'react';

import { useAppStore } from './AppContext';

interface LockWarningState {
  isVisible: boolean;
  dismissWarning: () => void;
}

const LockWarningContext = createContext<LockWarningState | null>(null);

/** Shares the "while using" warning between screens, so a dismissal lasts for the whole drive. */
export function LockWarningProvider({ children }: PropsWithChildren): ReactElement {
  const isRecording = useAppStore('recording', (state) => state.liveDrive !== null);
  const permission = useAppStore('location', (state) => state.access?.permission);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed && !isRecording) setIsDismissed(false);

  const state = {
    isVisible: isRecording && permission === 'whileUsing' && !isDismissed,
    dismissWarning: () => setIsDismissed(true),
  } satisfies LockWarningState;
  return <LockWarningContext value={state}>{children}</LockWarningContext>;
}

export function useLockWarning(): LockWarningState {
  const state = useContext(LockWarningContext);
  if (state === null) throw new Error('useLockWarning must be called inside LockWarningProvider');
  return state;
}
