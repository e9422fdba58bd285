import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AsyncKeyValueStorage } from '@/services/storage';

export const cacheStorage: AsyncKeyValueStorage = AsyncStorage;
