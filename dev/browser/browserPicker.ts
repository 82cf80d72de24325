import type { PickerService, PickSource } from '../../src/services/types';
import type { BrowserCache } from './imaging/BrowserCache';

function chooseFiles(source: PickSource): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    multiple: true,
    hidden: true,
    accept: source === 'photos' ? 'image/*,.heic,.heif,.hif' : '',
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = input.oncancel = () => resolve([...input.files!]);
    input.click();
  }).finally(() => input.remove());
}

export const browserPicker = (cache: BrowserCache): PickerService => ({
  pick: async source =>
    (await chooseFiles(source)).map(file => ({
      name: file.name,
      async copyTo(path) {
        await cache.write(path, new Blob([await file.arrayBuffer()]));
      },
    })),
  // A browser's file chooser makes no copies.
  sweep: async () => {},
});
