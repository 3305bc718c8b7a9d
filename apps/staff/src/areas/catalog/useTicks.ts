import { useState } from 'react';

/** Which rows of a list are ticked. With `initially`, rows that come later are ticked too. */
export function useTicks(initially: boolean) {
  const [ticks, setTicks] = useState({ usually: initially, exceptions: new Set<string>() });
  return {
    has: (id: string) => ticks.usually !== ticks.exceptions.has(id),
    toggle(id: string) {
      const exceptions = new Set(ticks.exceptions);
      if (!exceptions.delete(id)) exceptions.add(id);
      setTicks({ ...ticks, exceptions });
    },
    setAll: (usually: boolean) => setTicks({ usually, exceptions: new Set() }),
  };
}

export type Ticks = ReturnType<typeof useTicks>;
