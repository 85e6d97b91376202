import good from '../../assets/sounds/good.wav';
import message from '../../assets/sounds/message.wav';
import offer from '../../assets/sounds/offer.wav';
import warning from '../../assets/sounds/warning.wav';

export const SOUND_FILES = { good, message, offer, warning };
