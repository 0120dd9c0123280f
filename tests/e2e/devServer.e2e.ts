import { expect, test } from '@playwright/test';

for (const platform of ['ios', 'android']) {
  test(`the dev server serves the dev entry to ${platform}`, async ({ request }) => {
    const headers = { 'expo-platform': platform, accept: 'application/expo+json' };
    const manifest = await (await request.get('/', { headers })).json();

    const bundle = await request.get(manifest.launchAsset.url, { timeout: 0 });

    await expect(bundle).toBeOK();
    expect((await bundle.body()).includes('demo-ttobak')).toBe(true);
  });
}
