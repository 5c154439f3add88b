/** Metro bundles the file as an asset, and gives its address. */
declare module "*.wasm" {
  const address: string;
  export default address;
}
