/** Draws the launcher, splash, notification and quick action images in assets/images/. */
import { LOGO_PATHS } from '@/components/illustrations/logoPaths';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { launchChromium } from '@/test/browser/previewDriver';

interface IconImage {
  size: number;
  /** Strokes on a 24 x 24 grid. */
  paths: string[];
  color: string;
  /** The share of the image that the grid covers. An adaptive icon shows only the middle 61%. */
  coverage: number;
  strokeWidth?: number;
  background?: string;
}

const APP_ICON = { size: 1024, paths: LOGO_PATHS, color: LIGHT_COLORS.onPrimary };
const SPLASH = { size: 1024, paths: LOGO_PATHS, coverage: 0.75 };
const SHORTCUT = { size: 432, color: LIGHT_COLORS.primary, coverage: 0.42, strokeWidth: 1.8 };

const IMAGES: Record<string, IconImage> = {
  icon: {
    ...APP_ICON,
    coverage: 0.8,
    background: `linear-gradient(150deg, #3A27B8, ${LIGHT_COLORS.text})`,
  },
  'adaptive-icon': { ...APP_ICON, coverage: 0.52 },
  'splash-light': { ...SPLASH, color: LIGHT_COLORS.text },
  'splash-dark': { ...SPLASH, color: DARK_COLORS.text },
  'notification-icon': {
    size: 96,
    paths: LOGO_PATHS,
    color: '#FFFFFF',
    coverage: 1,
    strokeWidth: 1.9,
  },
  'shortcut-today': { ...SHORTCUT, paths: LOGO_PATHS },
  'shortcut-add': { ...SHORTCUT, paths: ['M12 4v16', 'M4 12h16'] },
  'shortcut-search': {
    ...SHORTCUT,
    paths: ['M10 4a6 6 0 1 0 0 12 6 6 0 0 0 0-12z', 'M14.5 14.5L20 20'],
  },
};

function renderHtml({
  size,
  paths,
  color,
  coverage,
  strokeWidth = 1.3,
  background = 'none',
}: IconImage): string {
  return `<body style="margin: 0; height: ${size}px; display: grid; place-items: center; background: ${background}">
    <svg width="${size * coverage}" height="${size * coverage}" viewBox="0 0 24 24">
      <path d="${paths.join(' ')}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round" />
    </svg>
  </body>`;
}

async function writeImages(): Promise<void> {
  const browser = await launchChromium();
  for (const [name, image] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(renderHtml(image));
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !image.background });
  }
  await browser.close();
}

void writeImages();
