import { AxeBuilder } from '@axe-core/playwright';

import { listScreens, visit } from '@dev/screens/screens';

import { expect, test } from './support/test';

for (const screen of listScreens()) {
    test(`axe finds nothing serious on ${screen.name}, light or dark`, async ({ app, page }) => {
        test.skip(Boolean(screen.gallery) && !process.env.LOCAL_GALLERY, 'No gallery is running');
        await visit(app, screen, async (scheme) => {
            // The app has no frames, and this mode saves opening a second page for each run.
            const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
            const faults = (await axe.analyze()).violations
                .filter(({ impact }) => impact === 'serious' || impact === 'critical')
                .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
            expect.soft(faults, scheme).toEqual([]);
        });
    });
}
