// Over the in-memory native module that expo-file-system ships for tests.
import { File, Paths } from 'expo-file-system';
import { photoFiles } from '../../src/services/device/photoFiles';

test('photos are copied out of the cache, listed and removed', async () => {
  const photo = new File(Paths.cache, 'small.jpg');
  photo.write('picture');
  expect(await photoFiles.names()).toEqual([]);
  await photoFiles.keep('a.jpg', photo);
  await photoFiles.keep('b.jpg', photo);
  photo.delete();
  await photoFiles.remove('a.jpg');

  expect(await photoFiles.names()).toEqual(['b.jpg']);
  const uri = await photoFiles.uriOf('b.jpg');
  expect(uri).toBe(`${Paths.document.uri}ticket-photos/b.jpg`);
  expect(await new File(uri).text()).toBe('picture');
});

test('a photo that the system has purged is not kept silently', async () => {
  await expect(photoFiles.keep('c.jpg', new File(Paths.cache, 'purged.jpg'))).rejects.toThrow(/exist/);
});
