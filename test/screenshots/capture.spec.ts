import { test } from '../app/AppDriver';
import { settled, TOURS } from '../app/tours';

for (const [name, { switches, walk }] of Object.entries(TOURS)) {
  test(name, async ({ app }, { project }) => {
    await app.open([switches, project.metadata.switches].join('&'));
    await walk(app, async state => {
      await settled(app);
      await app.page.screenshot({
        path: `build/screenshots/${project.name}/${state}.png`,
      });
    });
  });
}
