import { createURL } from 'expo-linking';

export const linking = {
  prefixes: [createURL('/')],
  config: {
    screens: {
      Home: { initialRouteName: 'Today', screens: { Today: '', Settings: 'settings' } },
      Results: 'draws',
      Check: 'check',
      Tickets: { initialRouteName: 'TicketList', screens: { TicketList: 'tickets', Ticket: 'tickets/:id' } },
      Favourites: 'favourites',
    },
  },
};
