import type {
  Contact,
  FamilyMember,
  Passenger,
} from '../../../core/api.generated';

export interface FamilyContact extends Contact {
  /** The family account that follows the passenger. */
  account?: FamilyMember;
}

const hasSameEmail = (contact: Contact, account: FamilyMember): boolean =>
  contact.email?.toLowerCase() === account.email.toLowerCase();

/** The contacts, then every linked account that is not one of them, so that no access is hidden. */
export function listFamilyContacts({
  contacts,
  familyMembers,
}: Pick<Passenger, 'contacts' | 'familyMembers'>): FamilyContact[] {
  const otherAccounts = familyMembers.filter(
    account => !contacts.some(contact => hasSameEmail(contact, account)),
  );
  return [
    ...contacts.map(contact => ({
      ...contact,
      account: familyMembers.find(account => hasSameEmail(contact, account)),
    })),
    ...otherAccounts.map(account => ({
      name: account.displayName,
      email: account.email,
      account,
    })),
  ];
}
