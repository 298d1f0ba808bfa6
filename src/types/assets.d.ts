// Metro resolves an imported asset to a module id that expo-asset accepts.
declare module '*.ttf' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
