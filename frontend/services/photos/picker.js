import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_PHOTO_BYTES } from '../../../common/rules.js';
import { photoPart } from './formPart';

const MEGABYTE = 1024 * 1024;

/** Resolves to a form with the chosen photo, or to null. The system's picker needs no permission. */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.6,
  }).catch((cause) => {
    throw new Error('That file could not be opened as a photo. Choose another.', { cause });
  });
  if (canceled) return null;

  const [photo] = assets;
  if (photo.fileSize > MAX_PHOTO_BYTES) {
    throw new Error(`Choose a photo of at most ${MAX_PHOTO_BYTES / MEGABYTE} MB.`);
  }
  const form = new FormData();
  form.append('photo', photoPart(photo));
  return form;
}
