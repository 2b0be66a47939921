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

runCommand(async () => {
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
