/** Writes every screen and state to screenshots/<variant>/. Arguments select variants by name. */
import { startPreview, type Preview, type PreviewOptions } from '@/test/browser/previewDriver';

import { SCENARIOS } from './screenshotScenarios';

const SETTLE_DELAY_MS = 450;

interface Variant extends PreviewOptions {
  dataButton: string;
}

const VARIANTS: Record<string, Variant> = {
  light: { dataButton: 'Load sample data', colorScheme: 'light' },
  dark: { dataButton: 'Load sample data', colorScheme: 'dark' },
  small: { dataButton: 'Load long titles', settings: { phoneSize: '320 × 568' } },
  'large-text': { dataButton: 'Load sample data', settings: { textSize: '200%' } },
};

async function captureVariant(
  preview: Preview,
  variantName: string,
  { dataButton, ...options }: Variant,
): Promise<void> {
  for (const runScenario of SCENARIOS) {
    const app = await preview.openPage({ deviceScaleFactor: 2, ...options });
    await runScenario({
      app,
      loadData: () => app.pressPreviewButton(dataButton),
      async capture(name) {
        await app.page.waitForTimeout(SETTLE_DELAY_MS);
        await app.phone.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      },
    });
    await app.page.close();
  }
  console.log(`Wrote screenshots/${variantName}/`);
}

async function captureAll(selectedNames: string[]): Promise<void> {
  const preview = await startPreview();
  const variants = Object.entries(VARIANTS).filter(
    ([name]) => selectedNames.length === 0 || selectedNames.includes(name),
  );
  try {
    await Promise.all(variants.map(([name, variant]) => captureVariant(preview, name, variant)));
  } finally {
    await preview.close();
  }
}

void captureAll(process.argv.slice(2));
