declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  export { default } from '*.png';
}

// Expo's own declarations make every variable `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined;
  }
}

declare module 'gifenc' {
  type Palette = number[][];
  const gifenc: {
    quantize(pixels: Uint8Array, colors: number): Palette;
    applyPalette(pixels: Uint8Array, palette: Palette): Uint8Array;
    GIFEncoder(): {
      writeFrame(
        indexes: Uint8Array,
        width: number,
        height: number,
        options: { palette: Palette; delay: number },
      ): void;
      finish(): void;
      bytes(): Uint8Array;
    };
  };
  export default gifenc;
}
