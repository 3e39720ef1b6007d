import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'fieldglobe.settings';

export const readSettings = (): Promise<string | null> =>
  AsyncStorage.getItem(KEY);

export const writeSettings = (json: string): Promise<void> =>
  AsyncStorage.setItem(KEY, json);
