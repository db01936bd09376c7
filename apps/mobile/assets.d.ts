declare module '@assets/*' {
  const asset: number;
  export default asset;
}
