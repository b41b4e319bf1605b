// Metro turns an imported font into a reference that expo-font can load.
declare module '*.ttf' {
  const font: number;
  export default font;
}
