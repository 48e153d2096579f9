import type { Page } from '@playwright/test';
import { button } from './phone';

interface PickOptions {
  fileName?: string;
  buttonLabel?: string;
}

/** Starts on the import screen and picks a file that holds `content`. */
export async function pickFile(page: Page, content: string | Buffer, options: PickOptions = {}) {
  const { fileName = 'casa-navigli_2026-03-11_export.csv', buttonLabel = 'Choose a file' } = options;
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonLabel).click(),
  ]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Passes each request to the endpoint `endpointName` to `handleRoute`. */
export const interceptEndpoint = (page: Page, endpointName: string, handleRoute) =>
  page.route('**/quotino-api', (route) =>
    route.request().postData()?.includes(`"${endpointName}"`) ? handleRoute(route) : route.fallback(),
  );
