import { createContext, type ReactNode } from 'react';

/** What the navigation around a screen asks its title bar to show. */
export const FrameContext = createContext<{ showsBack: boolean; status?: ReactNode }>({
  showsBack: false,
});
