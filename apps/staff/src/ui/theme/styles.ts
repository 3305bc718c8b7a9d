import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors } from './theme';

export const GroundContext = createContext<'work' | 'chrome'>('work');

export function useColors(): Colors {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return palettes[scheme][use(GroundContext)];
}

/** Makes a hook that gives the styles for the current colours, built once for each palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const built = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const styles = built.get(colors) ?? StyleSheet.create(build(colors));
    built.set(colors, styles);
    return styles;
  };
}
