import { createContext, useEffect, useId } from 'react';

const SCREEN = 'screen';
const openLayers = [SCREEN];

/** The sheet that a component stands in. Only the topmost one hears the keyboard. */
export const LayerContext = createContext(SCREEN);

export const isTopLayer = (layer: string) => openLayers.at(-1) === layer;

export function useNewLayer(): string {
  const layer = useId();
  useEffect(() => {
    openLayers.push(layer);
    return () => void openLayers.splice(openLayers.indexOf(layer), 1);
  }, [layer]);
  return layer;
}
