/** Metro resolves an imported .geojson file to its URL. */
declare module '*.geojson' {
  const url: string;
  export default url;
}
