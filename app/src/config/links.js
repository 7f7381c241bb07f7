export const links = {
  home: '/',
  settings: '/settings',
  check: '/check',
  tickets: '/tickets',
  ticket: (id) => `/tickets/${id}`,
  draw: (stationId, date) => `/draws?station=${stationId}&date=${date}`,
  region: (region, date) => `/draws?region=${region}&date=${date}`,
};
