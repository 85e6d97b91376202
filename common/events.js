export const EVENT = Object.freeze({
  ping: 'ping',
  offer: 'offer',
  offerResponse: 'offer:response',
  offerClosed: 'offer:closed',
  ride: 'ride',
  route: 'route',
  driverLocation: 'driver:location',
  message: 'message',
  account: 'account',
  signedOut: 'signed-out',
});
