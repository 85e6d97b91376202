const EVENTS = ['online', 'offline'];

export function watchNetwork(onChange) {
  EVENTS.forEach((event) => window.addEventListener(event, onChange));
  return () => EVENTS.forEach((event) => window.removeEventListener(event, onChange));
}
