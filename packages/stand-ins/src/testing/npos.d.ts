declare module 'npos/lib/parser/index.js' {
  export interface Node {
    /** The first byte's name, such as ESC. Text is STX. */
    ascii: string;
    fn?: string;
    offset: number;
    length: number;
  }
  export default class Parser {
    analyze(raw: Buffer): { error: Error; tree: null } | { error: undefined; tree: Node[] };
  }
}
