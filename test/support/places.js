export const PLAZA = { address: 'The Plaza, 768 5th Avenue, New York', lat: 40.7646, lng: -73.9743 };
export const JFK = { address: 'John F. Kennedy International Airport', lat: 40.6413, lng: -73.7781 };
export const GRAND_CENTRAL = { address: 'Grand Central Terminal, New York', lat: 40.7527, lng: -73.9772 };
export const TOKYO_STATION = { address: '東京駅', lat: 35.6812, lng: 139.7671 };
export const HANEDA = { address: 'Haneda Airport', lat: 35.5494, lng: 139.7798 };
export const SAVOY = { address: 'The Savoy, Strand, London', lat: 51.5104, lng: -0.1205 };
export const HEATHROW = { address: 'Heathrow Airport', lat: 51.47, lng: -0.4543 };
export const CUPERTINO = { address: '1 Infinite Loop, Cupertino', lat: 37.3318, lng: -122.0312 };
