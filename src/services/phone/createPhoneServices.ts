import NativeImaging from '../../../modules/imaging/specs/NativeImaging';
import { createImageEngine } from '../../engine/createImageEngine';
import type { Services } from '../types';
import { device } from './device';
import { files } from './files';
import { permissions } from './permissions';
import { picker } from './picker';
import { saver } from './saver';
import { storage } from './storage';

export function createPhoneServices(): Services {
  const engine = createImageEngine(NativeImaging);
  return { engine, files, saver, picker, permissions, storage, device };
}
