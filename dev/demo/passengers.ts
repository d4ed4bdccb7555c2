import type { PassengerFields } from '../api/organisation';

function createContact(
  name: string,
  relationship: string,
  lineNumber: number,
): PassengerFields['contacts'] {
  // 555-0100 to 555-0199 are reserved for fiction.
  return [{ name, relationship, phone: `+1 617 555 01${lineNumber}` }];
}

/** In the order of `shortNames.passengers`. */
export const demoPassengers: PassengerFields[] = [
  {
    assistance: ['wheelchair', 'escort'],
    driverNote: 'Ramp at the side door. Ring twice.',
    notes: 'Takes her tablets with lunch.',
    handoverRequired: true,
    contacts: createContact('Susan Ellis', 'Daughter', 11),
    nfcUid: '04A1B2C3D4E501',
  },
  {
    assistance: ['walker'],
    driverNote: 'Hard of hearing on the left.',
    contacts: createContact('Michael Okafor', 'Son', 12),
    nfcUid: '04A1B2C3D4E502',
  },
  {
    driverNote: 'Prefers to speak Spanish.',
    contacts: createContact('Lucía Marín', 'Granddaughter', 13),
    nfcUid: '04A1B2C3D4E503',
  },
  { contacts: createContact('Amy Chen', 'Wife', 14), nfcUid: '04A1B2C3D4E504' },
  {
    assistance: ['escort'],
    driverNote: 'May not remember the ride. Show her the centre badge.',
    notes: 'Early-stage dementia.',
    handoverRequired: true,
    contacts: createContact('Paul Brown', 'Son', 15),
    nfcUid: '04A1B2C3D4E505',
  },
  { contacts: createContact('Eva Novak', 'Sister', 16) },
  {
    assistance: ['walker'],
    contacts: createContact('Carol Hayes', 'Niece', 17),
    nfcUid: '04A1B2C3D4E507',
  },
  {
    driverNote: 'Waits in the lobby.',
    contacts: createContact('Ruth Adler', 'Wife', 18),
  },
  {
    assistance: ['wheelchair'],
    notes: 'Diabetic.',
    contacts: createContact('Peter Kowalski', 'Son', 19),
    nfcUid: '04A1B2C3D4E509',
  },
  { contacts: createContact('Marie Baptiste', 'Daughter', 20) },
  {
    driverNote: 'Sits in front: gets travel-sick.',
    contacts: createContact('Ken Tanaka', 'Son', 21),
    nfcUid: '04A1B2C3D4E511',
  },
  { assistance: ['walker'], contacts: createContact('Nora Doyle', 'Wife', 22) },
];
