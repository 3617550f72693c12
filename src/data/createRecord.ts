import uuid from 'react-native-uuid';

/** Adds a new id and the current time to validated `fields`. */
export function createRecord<Fields extends object>(fields: Fields) {
  const now = Date.now();
  return { id: uuid.v4(), ...fields, createdAt: now, updatedAt: now };
}
