const KEY = 'sessionToken';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async (token) => localStorage.setItem(KEY, token);
export const clearToken = async () => localStorage.removeItem(KEY);
