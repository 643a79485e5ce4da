export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'whenUnlockedThisDeviceOnly';

export const keychainItems = new Map();

export const getItemAsync = async (key) => keychainItems.get(key)?.value ?? null;
export const setItemAsync = async (key, value, options) =>
  void keychainItems.set(key, { value, options });
export const deleteItemAsync = async (key) => void keychainItems.delete(key);
