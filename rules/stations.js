import { foldAccents } from './text.js';

// id, name, draw days (0 is Sunday), SMS codes printed on tickets, other names
const SOUTH = [
  [
    'ho-chi-minh-city',
    'TP. Hồ Chí Minh',
    [1, 6],
    ['XSHCM'],
    ['Hồ Chí Minh', 'Ho Chi Minh City', 'Thành phố Hồ Chí Minh', 'TP.HCM', 'Sài Gòn'],
  ],
  ['dong-thap', 'Đồng Tháp', [1], ['XSDT']],
  ['ca-mau', 'Cà Mau', [1], ['XSCM']],
  ['ben-tre', 'Bến Tre', [2], ['XSBT', 'XSBTR']],
  ['vung-tau', 'Vũng Tàu', [2], ['XSVT'], ['Bà Rịa - Vũng Tàu']],
  ['bac-lieu', 'Bạc Liêu', [2], ['XSBL']],
  ['dong-nai', 'Đồng Nai', [3], ['XSDN']],
  ['can-tho', 'Cần Thơ', [3], ['XSCT']],
  ['soc-trang', 'Sóc Trăng', [3], ['XSST']],
  ['tay-ninh', 'Tây Ninh', [4], ['XSTN']],
  ['an-giang', 'An Giang', [4], ['XSAG']],
  ['binh-thuan', 'Bình Thuận', [4], ['XSBTH']],
  ['vinh-long', 'Vĩnh Long', [5], ['XSVL']],
  ['binh-duong', 'Bình Dương', [5], ['XSBD']],
  ['tra-vinh', 'Trà Vinh', [5], ['XSTV']],
  ['long-an', 'Long An', [6], ['XSLA']],
  ['binh-phuoc', 'Bình Phước', [6], ['XSBP']],
  ['hau-giang', 'Hậu Giang', [6], ['XSHG']],
  ['tien-giang', 'Tiền Giang', [0], ['XSTG']],
  ['kien-giang', 'Kiên Giang', [0], ['XSKG']],
  ['da-lat', 'Đà Lạt', [0], ['XSDL', 'XSLD'], ['Lâm Đồng']],
];

// Kon Tum has no code: XSKT on a ticket stands for "xổ số kiến thiết".
const CENTRAL = [
  ['hue', 'Huế', [0, 1], ['XSTTH'], ['Thừa Thiên Huế', 'TT Huế']],
  ['phu-yen', 'Phú Yên', [1], ['XSPY']],
  ['dak-lak', 'Đắk Lắk', [2], ['XSDLK'], ['Đắc Lắc']],
  ['quang-nam', 'Quảng Nam', [2], ['XSQNM']],
  ['da-nang', 'Đà Nẵng', [3, 6], ['XSDNG']],
  ['khanh-hoa', 'Khánh Hòa', [0, 3], ['XSKH']],
  ['binh-dinh', 'Bình Định', [4], ['XSBDI']],
  ['quang-tri', 'Quảng Trị', [4], ['XSQT']],
  ['quang-binh', 'Quảng Bình', [4], ['XSQB']],
  ['gia-lai', 'Gia Lai', [5], ['XSGL']],
  ['ninh-thuan', 'Ninh Thuận', [5], ['XSNT']],
  ['quang-ngai', 'Quảng Ngãi', [6], ['XSQNG']],
  ['dak-nong', 'Đắk Nông', [6], ['XSDNO'], ['Đắc Nông']],
  ['kon-tum', 'Kon Tum', [0]],
];

const NORTH = [
  ['ha-noi', 'Hà Nội', [1, 4], [], ['Thủ Đô']],
  ['quang-ninh', 'Quảng Ninh', [2]],
  ['bac-ninh', 'Bắc Ninh', [3]],
  ['hai-phong', 'Hải Phòng', [5]],
  ['nam-dinh', 'Nam Định', [6]],
  ['thai-binh', 'Thái Bình', [0]],
];

export const STATIONS = Object.entries({ S: SOUTH, C: CENTRAL, N: NORTH }).flatMap(([region, rows]) =>
  rows.map(([id, name, drawDays, smsCodes = [], aliases = []]) => ({
    id,
    name,
    region,
    drawDays,
    smsCodes,
    aliases,
  })),
);

const nameKey = (text) => foldAccents(text).replace(/[^a-z0-9]/g, '');
const nameKeys = ({ id, name, aliases, smsCodes }) => [id, name, ...aliases, ...smsCodes].map(nameKey);

const byId = new Map(STATIONS.map((station) => [station.id, station]));
const byName = new Map(STATIONS.flatMap((station) => nameKeys(station).map((key) => [key, station])));

export const getStation = (id) => byId.get(id);

/** The station with exactly this id, name, alias or SMS code, whatever the case, accents and spacing. */
export const findStation = (text) => byName.get(nameKey(text));

/** Stations with `text` somewhere in a name, whatever the case, accents and spacing. */
export function searchStations(text) {
  const wanted = nameKey(text);
  return STATIONS.filter((station) => nameKeys(station).some((key) => key.includes(wanted)));
}
