import uuid from 'react-native-uuid';

export const newId = (): string => uuid.v4();

export const newIdentity = (): {id: string; createdAt: string} => ({
  id: newId(),
  createdAt: new Date().toISOString(),
});
