// What a rider has stored after some weeks, on stops that the sample and the country share.

const STAMP = '2027-01-01T00:00:00Z';
const name = (zh, en) => ({ zh, en });

const mainStation = {
  id: 'TPE15250',
  name: name('臺北車站(忠孝)', 'Taipei Main Sta. (Zhongxiao)'),
  lat: 25.0462,
  lon: 121.5166,
  heading: 'E',
};
const routes = [
  { id: 'TPE16111', name: name('307', '307'), direction: 0 },
  { id: 'TPE10961', name: name('262', '262'), direction: 0 },
];

const favourite = (order, starred) => ({
  id: `favourite-${order}`,
  order,
  pinnedToWidget: order === 0,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...starred,
});

const county = (city, zh, en) => ({ kind: 'city', city, name: name(zh, en), lat: 0, lon: 0 });

const home = { label: 'Home', address: '新北市板橋區中山路一段161號', lat: 25.0124, lon: 121.4657 };
const work = { label: 'Work', address: '臺北市信義區市府路1號', lat: 25.0375, lon: 121.5637 };

export const livedIn = {
  favourites: {
    tombstones: [],
    items: [
      favourite(0, { kind: 'stop', refId: mainStation.id, stop: mainStation, routes }),
      favourite(1, {
        kind: 'route',
        refId: 'TPE16111',
        direction: 1,
        stop: { ...mainStation, id: 'TPE15315', heading: 'W' },
        routes: [{ ...routes[0], direction: 1 }],
      }),
    ],
  },
  places: {
    tombstones: [],
    items: [home, work].map((place) => ({ ...place, id: place.label, updatedAt: STAMP })),
  },
  'coach-pairs': {
    starred: [],
    recent: [
      {
        from: county('Taipei', '臺北市', 'Taipei'),
        to: county('YilanCounty', '宜蘭縣', 'Yilan County'),
      },
    ],
  },
  'rail-pairs': {
    starred: [{ kind: 'thsr', from: '1000', to: '1070' }],
    recent: [
      { kind: 'tra', from: '1000', to: '3300' },
      { kind: 'thsr', from: '1000', to: '1070' },
    ],
  },
  'recent-trips': {
    trips: [
      {
        from: 'here',
        to: { kind: 'work', name: name('公司', 'Work'), lat: work.lat, lon: work.lon },
      },
    ],
  },
};
