// Builders of programmes for the player's tests.
const file = (hash) => ({ hash, bytes: 1, mime: 'image/png' });

export const media = (id, kind = 'image', hashes = [id]) => ({
  kind,
  id,
  name: id,
  files: hashes.map(file),
});

export const slot = (id, fields = {}) => ({
  id,
  duration_s: 10,
  fit: 'fit',
  sound: false,
  start_date: null,
  end_date: null,
  content: media(id),
  ...fields,
});

export const layout = (id, contents) => ({
  kind: 'layout',
  id,
  name: id,
  width: 1920,
  height: 1080,
  background: '#000000',
  zones: contents.map((content) => ({
    x: 0,
    y: 0,
    w: 9,
    h: 9,
    background: null,
    fit: 'fit',
    content,
  })),
});

/** A string stands for a 10 s image of that name. */
export const playlist = (slots, fields = {}) => ({
  type: 'playlist',
  id: 'playlist',
  name: 'Playlist',
  transition: 'cut',
  slots: [...slots].map((each) => (typeof each === 'string' ? slot(each) : each)),
  ...fields,
});
