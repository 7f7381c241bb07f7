import { createStore, del, get, keys, set } from 'idb-keyval';

const photos = createStore('ticket-photos', 'photos');

export const photoFiles = {
  keep: (name, photo) => set(name, photo.blob, photos),
  async uriOf(name) {
    const blob = await get(name, photos);
    return blob ? URL.createObjectURL(blob) : null;
  },
  names: () => keys(photos),
  remove: (name) => del(name, photos),
};
