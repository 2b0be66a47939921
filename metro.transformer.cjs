const expo = require('@expo/metro-config/babel-transformer');
const { buildSync } = require('esbuild');

const ZOD = 'domain/zod.ts';

// Metro cannot see through zod's namespace imports and would ship all 600 KB of it. esbuild can.
const shakenZod = () =>
  buildSync({
    entryPoints: [ZOD],
    absWorkingDir: __dirname,
    bundle: true,
    format: 'esm',
    write: false,
  }).outputFiles[0].text;

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(
      file.filename.endsWith(ZOD) ? { ...file, src: shakenZod() } : file,
    ),
};
