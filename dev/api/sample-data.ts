import type { Place } from '../../src/core/api.generated';

// All people and addresses are invented.

export const centre: Place = {
  address: '200 Riverside Drive',
  lat: 42.3662,
  lng: -71.1056,
};

/** Neighbouring homes are over 300 m apart, in driving order towards the centre. */
const homes: Place[] = [
  { address: '48 Alder Street', lat: 42.3921, lng: -71.1312 },
  { address: '12 Birch Lane', lat: 42.3889, lng: -71.1236 },
  { address: '305 Cedar Avenue', lat: 42.3842, lng: -71.1271 },
  { address: '7 Dogwood Court', lat: 42.3808, lng: -71.1183 },
  { address: '91 Elm Terrace', lat: 42.3761, lng: -71.1209 },
  { address: '26 Fern Road', lat: 42.3718, lng: -71.1127 },
  { address: '154 Garden Row', lat: 42.3803, lng: -71.0871 },
  { address: '63 Hawthorn Place', lat: 42.3772, lng: -71.0952 },
  { address: '18 Ivy Close', lat: 42.3735, lng: -71.0863 },
  { address: '240 Juniper Street', lat: 42.3696, lng: -71.0921 },
  { address: '5 Kestrel Way', lat: 42.3651, lng: -71.0894 },
  { address: '77 Linden Square', lat: 42.3623, lng: -71.0979 },
];

export interface SampleNames {
  organisation: string;
  coordinator: string;
  route: string;
  drivers: string[];
  familyMembers: string[];
  /** Women at even indexes and men at odd ones, as the portraits assume. */
  passengers: string[];
  formatAddress: (address: string) => string;
}

export const shortNames: SampleNames = {
  organisation: 'Riverside Day Centre',
  coordinator: 'Priya Raman',
  route: 'Northside',
  drivers: ['Daniel Reyes', 'Grace Mensah', 'Owen Brooks'],
  familyMembers: ['Susan Ellis', 'Michael Okafor', 'Lucía Marín'],
  passengers: [
    'Margaret Ellis',
    'Harold Okafor',
    'Rosa Marín',
    'Walter Chen',
    'Edith Brown',
    'Tomas Novak',
    'Dorothy Hayes',
    'Samuel Adler',
    'Irene Kowalski',
    'George Baptiste',
    'Mei Tanaka',
    'Arthur Doyle',
  ],
  formatAddress: address => address,
};

/** For checking that layouts hold. */
export const longNames: SampleNames = {
  organisation: 'Centro de Día Nuestra Señora de los Desamparados',
  coordinator: 'María Inmaculada Goicoechea Santamaría',
  route: 'Urbanización Los Almendros y Casco Antiguo',
  drivers: [
    'Francisco Javier Rodríguez de la Fuente',
    'María del Rosario Echeverría Montenegro',
  ],
  familyMembers: [
    'Ana Cristina Fernández-Villaverde Ruiz',
    'José Alejandro Castellanos Domínguez',
  ],
  passengers: [
    'María de la Concepción Fernández-Villaverde',
    'Hermenegildo Castellanos de la Barrera',
    'Purificación Aguirregomezcorta Núñez',
    'Juan Bautista Valderrama Villalobos',
    'María de los Ángeles Barrionuevo Peñalver',
    'Maximiliano Etxeberria Sotomayor',
  ],
  formatAddress: address => `${address}, Residencial Los Almendros, portal 3`,
};

/** Past the end of `names`, repeats them with a number, so that each stays unique. */
export function getSampleName(names: string[], index: number): string {
  const round = Math.floor(index / names.length);
  const name = names[index % names.length]!;
  return round === 0 ? name : `${name} ${round + 1}`;
}

export function getSampleHome(index: number): Place {
  return homes[index % homes.length]!;
}
