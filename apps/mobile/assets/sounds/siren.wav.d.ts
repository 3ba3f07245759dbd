/** Metro resolves an imported asset to its id in the asset registry. */
declare const assetId: number;
export default assetId;
