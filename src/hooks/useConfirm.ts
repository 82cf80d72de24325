import { createContext, useContext } from 'react';

export interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

export const ConfirmContext = createContext<
  (question: Question) => Promise<boolean>
>(async () => false);

/** Returns a function that asks in a dialog, and resolves to the answer. */
export const useConfirm = () => useContext(ConfirmContext);
