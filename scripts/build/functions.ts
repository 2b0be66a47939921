import path from 'node:path';
import { build } from 'esbuild';
import manifest from '@/functions/package.json' with { type: 'json' };

/** One file with `domain/` inside, because a deploy uploads only the functions' own folder. */
export const bundleFunctions = (folder: string) =>
  build({
    entryPoints: ['functions/src/index.ts'],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
