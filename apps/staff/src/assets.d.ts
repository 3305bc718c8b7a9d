/** Metro turns the import into the file's address on our own server. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
