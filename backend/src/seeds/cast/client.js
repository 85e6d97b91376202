import axios from 'axios';
import { io } from 'socket.io-client';

export const isRefused = (error) => error.response?.status < 500;

/** All that a scripted person can do: what any app can, over HTTP and a socket. */
export async function connectClient(url, token) {
  const http = axios.create({
    baseURL: url,
    proxy: false,
    headers: { Authorization: `Bearer ${token}` },
  });
  http.interceptors.response.use(({ data }) => data);
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return { http, socket };
}
