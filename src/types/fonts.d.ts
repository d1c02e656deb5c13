declare module '*.ttf' {
  /** What `Asset.fromModule` takes: an asset's number on a phone, its address on the website. */
  const font: number | string;
  export default font;
}
