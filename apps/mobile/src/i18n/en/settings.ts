import type { settings as zhHant } from '../zh-Hant/settings.ts';

export const settings: typeof zhHant = {
  display: 'Display',
  language: 'Language',
  appearance: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  showBikes: 'Bike share on the map',
  yourData: 'Your data',
  transitData: 'Transit data',
  dataVersion: 'Data version',
  dataUpdates: 'Updated with the app',
  version: 'Version {{version}}',
  privacy: {
    title: 'Privacy',
    caption: 'What leaves your phone',
    location: {
      title: 'Your location',
      body: 'It’s used on the phone to find stops near you. Your coordinates are never uploaded.',
    },
    arrivals: {
      title: 'Arrival times',
      body: 'Lailo’s server is asked for the routes, stops or stations on screen and, for bikes, only the city. It logs neither the request nor your network address.',
    },
    search: {
      title: 'Address search and trip planning',
      body: 'A search sends only the text you type. A plan sends only the stop nearest each end and the time.',
    },
    reminders: {
      title: 'Reminders and countdowns',
      body: 'The server holds an anonymous push token, the route, the stop and the bus it follows, and deletes them when the reminder ends. A random number and the outcome stay for a day.',
    },
    favourites: {
      title: 'Favourites and saved places',
      body: 'They’re kept on this phone. With sync on, a copy goes to your own iCloud or Google Drive, where we can’t see it.',
    },
    map: {
      title: 'Maps',
      body: 'The part of the map in view is downloaded from Mapbox, with its usage reporting off.',
    },
  },
  credits: {
    title: 'Open data',
    // TDX asks for these very words.
    required: '資料介接「交通部TDX平臺」',
    licence: 'Open Government Data License 1.0',
    transit: {
      title: 'Routes, timetables and live data',
      body: 'The Ministry of Transportation and Communications’ TDX platform, supplied by local governments, the Highway Bureau and the operators.',
    },
    places: {
      title: 'Addresses, landmarks and holidays',
      body: 'Open data from local governments, the ministries of the Interior, Education, and Health and Welfare, the Tourism Administration, Chunghwa Post and the Directorate-General of Personnel Administration.',
    },
    maps: {
      title: 'Maps',
      body: 'Base map © Mapbox © OpenStreetMap. Official metro maps are the copyright of their operators.',
    },
  },
};
