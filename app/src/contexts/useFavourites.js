import { useServices, useServiceState } from './ServicesContext';
import { useWrite } from './ToastContext';

export function useFavourites() {
  const { favourites, push, diagnostics } = useServices();
  const { list, status } = useServiceState('favourites');
  const write = useWrite();
  const isFollowed = (id) => list.some(({ stationId }) => stationId === id);

  // The favourite is kept whatever the user answers to the system's prompt.
  async function follow(stationId, notify = true) {
    if ((await write(favourites.follow(stationId, notify))) && notify) {
      await push.requestPermission().catch(diagnostics.report);
    }
  }

  return {
    list,
    status,
    isFollowed,
    follow,
    toggle: (stationId) =>
      isFollowed(stationId) ? write(favourites.unfollow(stationId)) : follow(stationId),
    reload: () => favourites.reload().catch(diagnostics.report),
  };
}
