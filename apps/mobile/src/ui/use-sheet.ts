import { useState } from 'react';

interface SheetState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Whether a modal sheet is open. */
export function useSheet({ isInitiallyOpen = false } = {}): SheetState {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
