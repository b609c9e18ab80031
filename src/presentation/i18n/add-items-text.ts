import type { SpeechFailure } from '@application/ports/speech-recognizer';
import type { Confidence } from '@domain/api/recognize-images';
import { MAX_IMAGE_COUNT } from '@domain/limits';
import { formatCount } from './format-text';

export const addItemsText = {
  typeInstead: 'Type instead',
  typing: {
    title: 'Type what you have',
    subtitle: 'Separate items with commas, or paste a whole list.',
    field: 'Ingredients',
    placeholder: '2 eggs, half an onion, 200 g spinach',
    submit: 'Review items',
  },
  voice: {
    title: 'Say what you have',
    subtitle: 'Hold the button while you talk, or tap it to start and stop.',
    example: '"I have two eggs, spinach and half an onion"',
    listening: 'Listening…',
    start: 'Hold to talk',
    hint: 'Double-tap to start, and again to stop',
    failures: {
      permission_denied:
        "Sprigpot isn't allowed to use the microphone or speech recognition, so type your items instead.",
      unavailable: "Speech recognition isn't available on this phone, so type your items instead.",
      network: 'Speech recognition needs a connection on this phone, so type your items instead.',
      interrupted: 'Listening was interrupted. Check the text below and type anything that is missing.',
    } satisfies Record<SpeechFailure, string>,
    nothingHeard: "We didn't hear anything. Please try again.",
  },
  photo: {
    title: 'Add by photo',
    formatCaption: (photoCount: number) => `${photoCount} of ${MAX_IMAGE_COUNT} photos`,
    takePhoto: 'Take photo',
    gallery: 'Choose from gallery',
    formatRemovePhoto: (photoNumber: number) => `Remove photo ${photoNumber}`,
    tooManyPhotos: `Only the first ${MAX_IMAGE_COUNT} photos were added.`,
    privacy: 'Photos are sent for recognition and are not stored.',
    submit: 'Find ingredients',
    recognising: 'Recognising…',
    noFood: 'No food found. Try closer or better light.',
    deniedTitle: 'The camera is off',
    deniedMessage: 'Choose photos from your gallery, or allow the camera in settings.',
  },
  review: {
    formatTitle: (count: number) => (count === 0 ? 'No items left' : `We found ${formatCount(count, 'item')}`),
    subtitle: 'Rename or remove anything that looks wrong.',
    locationForAll: 'Location for all items',
    saleForAll: 'All of these are on sale',
    addAmount: 'Add amount',
    confidences: { high: 'High', medium: 'Medium', low: 'Low' } satisfies Record<Confidence, string>,
    formatConfidence: (level: string) => `${level} confidence`,
    unknownFood: "We don't know this food. Check the spelling, or keep it as it is.",
    formatEdit: (description: string) => `Edit ${description}`,
    formatRemove: (name: string) => `Remove ${name}`,
    formatAbsent: (names: string[]) => `Left out, because you don't have any: ${names.join(', ')}.`,
    addMissed: 'Add something we missed',
    addToList: 'Add to the list above',
    formatConfirm: (count: number) => `Add ${formatCount(count, 'item')}`,
    formatAdded: (count: number) => `${formatCount(count, 'item')} added`,
    formatPartlyAdded: (count: number) => `${formatCount(count, 'item')} added. Fix or remove the rest.`,
  },
};
