import type { TFunction } from 'i18next';
import { z } from 'zod';
import type {
  Assistance,
  Contact,
  Coordinates,
  Passenger,
  PassengerCreation,
  PassengerUpdate,
  Weekday,
} from '../../../../core/api.generated';
import { WEEKDAYS } from '../../../../shared/domain/calendar';
import { createFieldRules } from '../../../../shared/i18n/field-rules';

export const ASSISTANCE_NEEDS: Assistance[] = [
  'wheelchair',
  'walker',
  'escort',
];

/** The API's limit. */
export const MAX_CONTACT_COUNT = 10;

export const emptyContact: Required<Contact> = {
  name: '',
  relationship: '',
  phone: '',
  email: '',
};

export interface PassengerValues {
  name: string;
  reference: string;
  notes: string;
  driverNote: string;
  assistance: Assistance[];
  handoverRequired: boolean;
  attendanceDays: Weekday[];
  home: { address: string; coordinates?: Coordinates };
  contacts: Required<Contact>[];
}

export function createPassengerSchema(
  t: TFunction,
): z.ZodType<PassengerValues, PassengerValues> {
  const rules = createFieldRules(t);
  return z.object({
    name: rules.requiredName,
    reference: rules.optionalName,
    notes: rules.optionalText,
    driverNote: rules.optionalText,
    assistance: z.array(z.enum(ASSISTANCE_NEEDS)),
    handoverRequired: z.boolean(),
    attendanceDays: z.array(z.enum(WEEKDAYS)),
    home: z.object({
      address: z.string(),
      coordinates: z.object({ lat: z.number(), lng: z.number() }).optional(),
    }),
    contacts: z.array(
      z.object({
        name: rules.requiredName,
        relationship: rules.optionalName,
        phone: rules.optionalPhone,
        email: rules.optionalEmail,
      }),
    ),
  });
}

export function convertToValues(
  passenger: Passenger | undefined,
): PassengerValues {
  return {
    name: passenger?.name ?? '',
    reference: passenger?.reference ?? '',
    notes: passenger?.notes ?? '',
    driverNote: passenger?.driverNote ?? '',
    assistance: passenger?.assistance ?? [],
    handoverRequired: passenger?.handoverRequired ?? false,
    attendanceDays: passenger?.attendanceDays ?? WEEKDAYS,
    home: {
      address: passenger?.homeAddress ?? '',
      coordinates: passenger?.homeCoordinates,
    },
    contacts:
      passenger?.contacts.map(contact => ({ ...emptyContact, ...contact })) ??
      [],
  };
}

export function convertToCreation({
  home,
  ...fields
}: PassengerValues): PassengerCreation {
  return {
    ...fields,
    homeAddress: home.address,
    homeCoordinates: home.coordinates,
  };
}

export function convertToUpdate({
  home,
  ...fields
}: Partial<PassengerValues>): PassengerUpdate {
  return home
    ? {
        ...fields,
        homeAddress: home.address,
        homeCoordinates: home.coordinates ?? null,
      }
    : fields;
}

/** Sending only these keeps what another coordinator changed while the form was open. */
export function selectChangedValues(
  values: PassengerValues,
  initialValues: PassengerValues,
): Partial<PassengerValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(initialValues[key as keyof PassengerValues]),
    ),
  );
}
