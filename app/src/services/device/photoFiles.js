import { Directory, File, Paths } from 'expo-file-system';

// Tickets store a photo's name, because iOS moves the app's folders on each update.
const folder = () => new Directory(Paths.document, 'ticket-photos');

export const photoFiles = {
  async keep(name, photo) {
    folder().create({ idempotent: true });
    await new File(photo.uri).copy(new File(folder(), name));
  },
  uriOf: async (name) => new File(folder(), name).uri,
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  remove: async (name) => new File(folder(), name).delete(),
};
