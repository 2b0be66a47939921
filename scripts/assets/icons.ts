import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import {
  CANVAS,
  PEN,
  WHOLE_SNAIL,
  type Stroke,
} from '@/src/components/snail/art';
import { colors } from '@/src/theme';
import { launchBrowser } from '../browser';
import { runCommand } from '../command';

interface Picture {
  width: number;
  height?: number;
  /** The share of the width that the snail takes. */
  scale: number;
  background?: string;
  /** Android draws a notification's icon from its opacity alone. */
  isStencil?: boolean;
}

const PICTURES: Record<string, Picture> = {
  icon: { width: 1024, scale: 0.74, background: colors.paper },
  'adaptive-icon': { width: 1024, scale: 0.5 },
  'notification-icon': { width: 96, scale: 1, isStencil: true },
  snail: { width: 480, height: 360, scale: 1 },
};

const toPath = (stroke: Stroke) => {
  const attributes = Object.entries({ ...PEN, ...stroke }).map(
    ([name, value]) =>
      `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return `<path ${attributes.join(' ')}/>`;
};

const VENDOR =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const readGlyphs = async (file: string) =>
  JSON.parse(await readFile(file, 'utf8')) as Record<string, number>;

/** Cuts Ionicons down to the icons that assets/ionicons.json names. */
async function subsetIconFont() {
  const wanted = await readGlyphs('assets/ionicons.json');
  const glyphs = Object.entries(
    await readGlyphs(`${VENDOR}/glyphmaps/Ionicons.json`),
  ).filter(([name]) => name in wanted);
  const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
  await writeFile(
    'assets/ionicons.json',
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
  await writeFile(
    'assets/ionicons.ttf',
    await subsetFont(
      await readFile(`${VENDOR}/Fonts/Ionicons.ttf`),
      characters,
    ),
  );
}

runCommand(async () => {
  await subsetIconFont();

  const page = await (await launchBrowser()).newPage();
  const paths = WHOLE_SNAIL.map(toPath).join('');
  const stencil = `<mask id="m">${paths}</mask><rect width="100%" height="100%" fill="white" mask="url(#m)"/>`;

  for (const [
    name,
    { width, height = width, scale, background, isStencil },
  ] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width, height });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background ?? 'none'}">
        <svg width="${width * scale}" viewBox="0 0 ${CANVAS.width} ${CANVAS.height}">${isStencil ? stencil : paths}</svg>`,
    );
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: !background,
    });
  }
});
