import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { palettes, type Colors } from './theme';

export const SchemeContext = createContext<keyof typeof palettes>('light');
export const GroundContext = createContext<'work' | 'chrome'>('work');

export const useColors = (): Colors => palettes[use(SchemeContext)][use(GroundContext)];

/** One ready-made style for each entry of a table. A browser draws these faster than inline ones. */
export const stylesFor = <Name extends string, Value, Style extends TextStyle>(
  table: Record<Name, Value>,
  styleOf: (value: Value) => Style,
) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries<Value>(table).map(([name, value]) => [name, styleOf(value)])),
  ) as Record<Name, Style>;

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
