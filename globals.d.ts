declare module '*.png' {
  const asset: number;
  export default asset;
}

// Expo's own declarations make every variable `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}
