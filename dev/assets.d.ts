declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.wasm' {
  const moduleId: number;
  export default moduleId;
}
