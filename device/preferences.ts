import AsyncStorage from '@react-native-async-storage/async-storage';
import type {TextStorage} from '@/services';

export const preferences: TextStorage = AsyncStorage;
