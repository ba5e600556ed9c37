export const readStored = (key: string) => Promise.resolve(localStorage.getItem(key));
export const writeStored = (key: string, value: string) => Promise.resolve(localStorage.setItem(key, value));
export const removeStored = (key: string) => Promise.resolve(localStorage.removeItem(key));

export const upgradeStored = (_keys: string[]) => Promise.resolve();
