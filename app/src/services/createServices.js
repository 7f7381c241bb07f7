import { textsFor } from '../locales';
import { createAnnouncer } from './announcer';
import { createChecker } from './checker';
import { createClock } from './clock';
import { createDiagnostics } from './diagnostics';
import { createFavourites } from './favourites';
import { createFeed } from './feed';
import { createFeedback } from './feedback';
import { createPrefs } from './prefs';
import { createPush } from './push';
import { createRecognition } from './recognition';
import { createTickets } from './tickets';

/** Joins the services over a `device`: the phone's or browser's parts in the app, local ones in tests. */
export function createServices(device) {
  const { api, storage, newId } = device;
  const clock = createClock(device);
  const prefs = createPrefs(device);
  const texts = () => textsFor(prefs.get().language);
  const diagnostics = createDiagnostics({ ...device, prefs });
  const shared = { api, storage, newId, clock, prefs, texts, report: diagnostics.report };

  function onEdit() {
    checker.run();
  }

  const feed = createFeed(shared);
  const push = createPush({ ...shared, notifications: device.notifications });
  const tickets = createTickets({ ...shared, photoFiles: device.photoFiles, onEdit });
  const favourites = createFavourites({ ...shared, feed, onEdit });
  const announcer = createAnnouncer({ ...shared, tickets, favourites, push });
  const checker = createChecker({ ...shared, feed, tickets, favourites, announcer });
  const feedback = createFeedback(shared);
  const recognition = createRecognition(shared);

  return {
    device,
    clock,
    prefs,
    diagnostics,
    feed,
    push,
    tickets,
    favourites,
    announcer,
    checker,
    feedback,
    recognition,
  };
}
