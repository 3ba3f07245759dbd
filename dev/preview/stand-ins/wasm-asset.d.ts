/** Metro resolves an imported .wasm file to its URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
