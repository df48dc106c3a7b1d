import { test as baseTest, expect, type FileChooser, type Page } from '@playwright/test';

function isExternalUrl({ protocol, hostname }: URL) {
  return /^(http|ws)s?:$/.test(protocol) && !['127.0.0.1', 'localhost'].includes(hostname);
}

/** Fails on a page error, and on a request that would leave localhost, which it also blocks. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const externalUrls: string[] = [];
    const pageErrors: Error[] = [];
    await context.route(isExternalUrl, (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    });
    await context.routeWebSocket(isExternalUrl, (route) => {
      externalUrls.push(route.url());
      return route.close();
    });
    context.on('weberror', (webError) => pageErrors.push(webError.error()));

    await runTest(context);

    expect({ externalUrls, pageErrors }).toEqual({ externalUrls: [], pageErrors: [] });
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses each button in turn. */
export async function pressButton(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

/** Presses a button that opens the file dialog, and chooses `file` there. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooserPromise).setFiles(file);
}
