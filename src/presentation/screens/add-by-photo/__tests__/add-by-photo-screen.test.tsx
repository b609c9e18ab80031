import { act, screen } from '@testing-library/react-native';
import { AppError } from '@domain/app-error';
import { renderApp } from '@tests/support/app/render-app';
import { pressButton, setOnline } from '@tests/support/app/screen-actions';
import { fakeCamera } from '@tests/support/device/fake-camera';

const TOMATO = { name: 'tomato', confidence: 'high' };

async function renderWithPhoto() {
  const dependencies = await renderApp();
  await pressButton('Photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Find ingredients', disabled: false });
  return dependencies;
}

afterEach(() => {
  fakeCamera.isGranted = true;
});

it('accepts at most 3 photos', async () => {
  const { photoGateway } = await renderWithPhoto();
  photoGateway.pickImages.mockResolvedValue(Array(4).fill(fakeCamera.pictureUri));

  await pressButton('Choose from gallery');

  expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('disables recognition when the only photo is removed', async () => {
  await renderWithPhoto();

  await pressButton('Remove photo 1');

  expect(screen.getByRole('button', { name: 'Find ingredients' })).toBeDisabled();
});

it('adds the other photos when one is unreadable', async () => {
  const { photoGateway } = await renderWithPhoto();
  photoGateway.pickImages.mockResolvedValue(['corrupt.heic', fakeCamera.pictureUri]);
  photoGateway.encodeJpeg.mockRejectedValueOnce(new AppError('image_unreadable', 'corrupt.heic is not an image'));

  await pressButton('Choose from gallery');

  expect(await screen.findByText('2 of 3 photos')).toBeOnTheScreen();
});

it('displays a message when the response has no detections', async () => {
  const { backendApi } = await renderWithPhoto();
  backendApi.recognizeImages.mockResolvedValue([]);

  await pressButton('Find ingredients');

  expect(await screen.findByText('No food found. Try closer or better light.')).toBeOnTheScreen();
});

it('keeps the photos for a retry after a failure', async () => {
  const { backendApi } = await renderWithPhoto();
  backendApi.recognizeImages
    .mockRejectedValueOnce(new AppError('timeout', 'deadline-exceeded'))
    .mockResolvedValue([TOMATO]);
  await pressButton('Find ingredients');

  await pressButton('Try again');

  expect(await screen.findByText('We found 1 item')).toBeOnTheScreen();
});

it('ignores a reply that arrives after Cancel', async () => {
  const { backendApi } = await renderWithPhoto();
  const reply = Promise.withResolvers();
  backendApi.recognizeImages.mockReturnValue(reply.promise);
  await pressButton('Find ingredients');
  await screen.findByText('Recognising…');

  await pressButton('Cancel');
  await act(async () => reply.resolve([TOMATO]));

  await screen.findByRole('button', { name: 'Find ingredients' });
  expect(screen.queryByText('We found 1 item')).toBeNull();
});

it('keeps no image after the items are added', async () => {
  const { backendApi, mediaStore } = await renderWithPhoto();
  backendApi.recognizeImages.mockResolvedValue([TOMATO]);

  await pressButton('Find ingredients');
  await pressButton('Add 1 item');

  expect(mediaStore.images.size).toBe(0);
});

it('keeps no image whose encoding finishes after the screen closes', async () => {
  const { photoGateway, mediaStore } = await renderWithPhoto();
  const encoding = Promise.withResolvers();
  photoGateway.encodeJpeg.mockReturnValue(encoding.promise);
  await pressButton('Take photo');
  await pressButton('Back');

  await act(async () => encoding.resolve({ base64: '/9j/' }));

  expect(mediaStore.images.size).toBe(0);
});

it('deletes the gallery copies past the limit', async () => {
  const { photoGateway } = await renderWithPhoto();
  photoGateway.pickImages.mockResolvedValue([fakeCamera.pictureUri, fakeCamera.pictureUri, 'excess.jpg']);

  await pressButton('Choose from gallery');

  expect(photoGateway.deleteFile.mock.calls).toEqual([['excess.jpg']]);
});

it('is disabled with a message while offline', async () => {
  await setOnline(await renderWithPhoto(), false);

  expect(screen.getByText("You're offline; add items by typing")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find ingredients' })).toBeDisabled();
});

it('offers only the gallery and the settings when the camera is denied', async () => {
  fakeCamera.isGranted = false;
  await renderApp();

  await pressButton('Photo');

  expect(screen.getAllByRole('button', { name: /^(Choose from gallery|Open settings)$/ })).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});
