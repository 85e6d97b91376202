const KEY = 'sessionToken';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async (token) => localStorage.setItem(KEY, token);
export const clearToken = async () => localStorage.removeItem(KEY);

export const readEndedTokens = async () => localStorage.getItem('endedTokens');
export const writeEndedTokens = async (tokens) => localStorage.setItem('endedTokens', tokens);
