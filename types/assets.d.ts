declare module '*.wav' {
  /** The bundler's number for the file on a phone, and its URL on the web. */
  const asset: number | string;
  export default asset;
}
