import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from '../types';

export const storage: StorageService = createAsyncStorage('snugshot');
