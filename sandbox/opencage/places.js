/**
 * @typedef {[name: string, address: string, lat: number, lng: number, otherWords?: string]} Row
 * @typedef {{ city: string, country: string, countryCode: string, timezone: string }} Region
 */

const US = { country: 'United States of America', countryCode: 'us' };

/** @type {(Region & { rows: Row[] })[]} */
const REGIONS = [
  {
    ...US,
    city: 'New York',
    timezone: 'America/New_York',
    rows: [
      ['John F. Kennedy International Airport', 'Queens, NY 11430', 40.6413, -73.7781, 'JFK NYC'],
      ['LaGuardia Airport', 'Queens, NY 11371', 40.7769, -73.874, 'LGA La Guardia NYC'],
      ['Newark Liberty International Airport', 'Newark, NJ 07114', 40.6895, -74.1745, 'EWR'],
      ['Grand Central Terminal', '89 East 42nd Street, New York, NY 10017', 40.7527, -73.9772, 'station NYC'],
      ['Pennsylvania Station', '234 West 31st Street, New York, NY 10001', 40.7506, -73.9935, 'Penn NYC'],
      ['The Plaza', '768 5th Avenue, New York, NY 10019', 40.7646, -73.9743, 'hotel Fifth NYC'],
      ['The St. Regis New York', '2 East 55th Street, New York, NY 10022', 40.7614, -73.9745, 'hotel Saint'],
      ['Waldorf Astoria New York', '301 Park Avenue, New York, NY 10022', 40.7565, -73.9737, 'hotel'],
      ['The Carlyle', '35 East 76th Street, New York, NY 10021', 40.7744, -73.9632, 'hotel'],
      ['Empire State Building', '350 5th Avenue, New York, NY 10118', 40.7484, -73.9857, 'Fifth NYC'],
      ['Times Square', 'Manhattan, New York, NY 10036', 40.758, -73.9855, 'Broadway NYC'],
      ['Central Park', 'Manhattan, New York, NY 10024', 40.7812, -73.9665, 'NYC'],
      ['The Metropolitan Museum of Art', '1000 5th Avenue, New York, NY 10028', 40.7794, -73.9632, 'Met'],
      ['One World Trade Center', '285 Fulton Street, New York, NY 10007', 40.7127, -74.0134, 'WTC 1'],
      ['New York Stock Exchange', '11 Wall Street, New York, NY 10005', 40.7069, -74.0113, 'NYSE'],
      ['Barclays Center', '620 Atlantic Avenue, Brooklyn, NY 11217', 40.6826, -73.9754],
    ],
  },
  {
    ...US,
    city: 'Los Angeles',
    timezone: 'America/Los_Angeles',
    rows: [
      [
        'Los Angeles International Airport',
        '1 World Way, Los Angeles, CA 90045',
        33.9416,
        -118.4085,
        'LAX LA',
      ],
      ['Hollywood Burbank Airport', '2627 North Hollywood Way, Burbank, CA 91505', 34.2007, -118.3587, 'BUR'],
      ['Long Beach Airport', '4100 Donald Douglas Drive, Long Beach, CA 90808', 33.8177, -118.1516, 'LGB'],
      ['Union Station', '800 North Alameda Street, Los Angeles, CA 90012', 34.0562, -118.2365, 'LA'],
      ['The Beverly Hills Hotel', '9641 Sunset Boulevard, Beverly Hills, CA 90210', 34.0816, -118.4137],
      ['Beverly Wilshire', '9500 Wilshire Boulevard, Beverly Hills, CA 90212', 34.0669, -118.4009, 'hotel'],
      ['Hotel Bel-Air', '701 Stone Canyon Road, Los Angeles, CA 90077', 34.0866, -118.4463],
      ['Chateau Marmont', '8221 Sunset Boulevard, Los Angeles, CA 90046', 34.0982, -118.3685, 'hotel'],
      ['Santa Monica Pier', 'Santa Monica, CA 90401', 34.0094, -118.4973],
      ['Griffith Observatory', '2800 East Observatory Road, Los Angeles, CA 90027', 34.1184, -118.3004],
      ['Dolby Theatre', '6801 Hollywood Boulevard, Los Angeles, CA 90028', 34.1026, -118.3404, 'theater'],
    ],
  },
  {
    ...US,
    city: 'Chicago',
    timezone: 'America/Chicago',
    rows: [
      ["O'Hare International Airport", 'Chicago, IL 60666', 41.9786, -87.9048, 'ORD'],
      [
        'Midway International Airport',
        '5700 South Cicero Avenue, Chicago, IL 60638',
        41.7868,
        -87.7522,
        'MDW',
      ],
      ['Union Station', '225 South Canal Street, Chicago, IL 60606', 41.8787, -87.6403],
      ['The Peninsula Chicago', '108 East Superior Street, Chicago, IL 60611', 41.896, -87.625, 'hotel'],
      ['The Langham Chicago', '330 North Wabash Avenue, Chicago, IL 60611', 41.8886, -87.6275, 'hotel'],
      ['The Drake Hotel', '140 East Walton Place, Chicago, IL 60611', 41.9004, -87.6234],
      ['Willis Tower', '233 South Wacker Drive, Chicago, IL 60606', 41.8789, -87.6359, 'Sears'],
      ['Millennium Park', '201 East Randolph Street, Chicago, IL 60602', 41.8826, -87.6226],
      ['Navy Pier', '600 East Grand Avenue, Chicago, IL 60611', 41.8917, -87.6051],
      ['Wrigley Field', '1060 West Addison Street, Chicago, IL 60613', 41.9484, -87.6553],
    ],
  },
  {
    city: 'London',
    country: 'United Kingdom',
    countryCode: 'gb',
    timezone: 'Europe/London',
    rows: [
      ['Heathrow Airport', 'London TW6 1EW', 51.47, -0.4543, 'LHR'],
      ['Gatwick Airport', 'Horley RH6 0NP', 51.1537, -0.1821, 'LGW'],
      ['London City Airport', 'Hartmann Road, London E16 2PX', 51.5048, 0.0495, 'LCY'],
      ['Stansted Airport', 'Stansted CM24 1QW', 51.886, 0.2389, 'STN'],
      ['Luton Airport', 'Airport Way, Luton LU2 9LY', 51.8763, -0.3717, 'LTN'],
      ['St Pancras International', 'Euston Road, London N1C 4QP', 51.5316, -0.1263, 'station Saint Eurostar'],
      ["King's Cross Station", 'Euston Road, London N1 9AL', 51.532, -0.1233],
      ['Paddington Station', 'Praed Street, London W2 1HQ', 51.5166, -0.1763],
      ['Waterloo Station', 'Waterloo Road, London SE1 8SW', 51.5031, -0.1132],
      ['The Savoy', 'Strand, London WC2R 0EZ', 51.5104, -0.1204, 'hotel'],
      ['The Ritz London', '150 Piccadilly, London W1J 9BR', 51.5072, -0.1416, 'hotel'],
      ["Claridge's", 'Brook Street, London W1K 4HR', 51.5126, -0.1478, 'hotel Mayfair'],
      ['The Dorchester', '53 Park Lane, London W1K 1QA', 51.5073, -0.1524, 'hotel Mayfair'],
      ['Hotel Café Royal', '10 Air Street, London W1B 4DY', 51.51, -0.1359],
      ['Buckingham Palace', 'London SW1A 1AA', 51.5014, -0.1419],
      ['The Shard', '32 London Bridge Street, London SE1 9SG', 51.5045, -0.0865],
      ['Canary Wharf', 'One Canada Square, London E14 5AB', 51.505, -0.0196],
    ],
  },
  {
    city: 'Tokyo',
    country: 'Japan',
    countryCode: 'jp',
    timezone: 'Asia/Tokyo',
    rows: [
      ['Haneda Airport', 'Ōta, Tokyo 144-0041', 35.5494, 139.7798, 'HND International 東京国際空港 羽田'],
      ['Narita International Airport', 'Narita, Chiba 282-0004', 35.772, 140.3929, 'NRT 成田空港 成田'],
      ['Tokyo Station (東京駅)', '1 Marunouchi, Chiyoda, Tokyo 100-0005', 35.6812, 139.7671, '東京'],
      ['Shinjuku Station (新宿駅)', 'Shinjuku, Tokyo 160-0022', 35.6896, 139.7006, '新宿'],
      ['Shibuya Station (渋谷駅)', 'Shibuya, Tokyo 150-0002', 35.658, 139.7016, '渋谷 crossing'],
      ['Shinagawa Station (品川駅)', 'Takanawa, Minato, Tokyo 108-0074', 35.6285, 139.7388, '品川'],
      ['Imperial Hotel', '1-1-1 Uchisaiwaichō, Chiyoda, Tokyo 100-8558', 35.6724, 139.7583, '帝国ホテル'],
      [
        'Park Hyatt Tokyo',
        '3-7-1-2 Nishi-Shinjuku, Shinjuku, Tokyo 163-1055',
        35.6856,
        139.6907,
        'hotel パークハイアット',
      ],
      ['Aman Tokyo', '1-5-6 Ōtemachi, Chiyoda, Tokyo 100-0004', 35.6855, 139.7654, 'hotel'],
      [
        'The Peninsula Tokyo',
        '1-8-1 Yūrakuchō, Chiyoda, Tokyo 100-0006',
        35.6747,
        139.7606,
        'hotel ペニンシュラ東京',
      ],
      ['Tokyo Tower', '4-2-8 Shibakōen, Minato, Tokyo 105-0011', 35.6586, 139.7454, '東京タワー'],
      ['Sensō-ji', '2-3-1 Asakusa, Taitō, Tokyo 111-0032', 35.7148, 139.7967, 'Sensoji temple 浅草寺'],
    ],
  },
  // No market serves the rest.
  {
    ...US,
    city: 'Cupertino',
    timezone: 'America/Los_Angeles',
    rows: [['1 Infinite Loop', 'Cupertino, CA 95014', 37.3318, -122.0312, 'Apple']],
  },
  {
    ...US,
    city: 'Honolulu',
    timezone: 'Pacific/Honolulu',
    rows: [
      ['Daniel K. Inouye International Airport', 'Honolulu, HI 96819', 21.3245, -157.9251, 'HNL Hawaii'],
    ],
  },
  {
    city: 'Dubai',
    country: 'United Arab Emirates',
    countryCode: 'ae',
    timezone: 'Asia/Dubai',
    rows: [['Burj Khalifa (برج خليفة)', 'Downtown Dubai, Dubai', 25.1972, 55.2744]],
  },
];

export const PLACES = REGIONS.flatMap(({ rows, ...region }) =>
  rows.map(([name, address, lat, lng, otherWords = '']) => ({
    ...region,
    name,
    address,
    lat,
    lng,
    otherWords,
  })),
);

/** @typedef {(typeof PLACES)[number]} KnownPlace */
