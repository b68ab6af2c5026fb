import { useEffect, useState } from 'react';
import { useAppNavigation } from './routes.ts';

interface Sheet {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The state of a modal sheet. It closes when its screen loses focus, or it would cover the next. */
export function useSheet(): Sheet {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => navigation.addListener('blur', () => setIsOpen(false)), [navigation]);

  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
