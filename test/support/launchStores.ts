import type { JobRequest } from '../../src/jobs/model';
import { createStores } from '../../src/stores/createStores';
import type { FakeImage } from '../fakes/FakeFiles';
import { fakeImage } from '../fakes/FakeFiles';
import { fakeServices } from '../fakes/fakeServices';
import { COMPRESS } from './requests';

/** Lets everything that is not waiting for a timer or a gate run to its end. */
export const idle = () => new Promise(resolve => setTimeout(resolve, 0));

/** The app without its screens, on fakes. */
export async function launchStores(services = fakeServices()) {
  const stores = await createStores(services);
  const { getState: jobs } = stores.jobs;
  const { getState: selection } = stores.selection;

  async function pick(images: (string | FakeImage)[]) {
    services.picker.images = images.map(image =>
      typeof image === 'string' ? fakeImage(image) : image,
    );
    await selection().pick('photos');
  }

  async function start(
    images: (string | FakeImage)[],
    request: JobRequest = COMPRESS,
  ) {
    await pick(images);
    const id = await jobs().start(request, selection().images);
    selection().clear();
    await idle();
    return id;
  }

  const newest = () => jobs().jobs[0];
  const statuses = () => newest().items.map(item => item.status);
  return {
    ...services,
    services,
    jobs,
    selection,
    prefs: stores.prefs.getState,
    pick,
    start,
    newest,
    statuses,
  };
}
