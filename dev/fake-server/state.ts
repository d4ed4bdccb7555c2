import type {
  CurrentUser,
  Notice,
  Organisation,
  Passenger,
  Route,
  Trip,
  User,
  VerificationEvent,
} from '../../src/core/api.generated';
import type { CaughtMail } from '../api/mail';

export type StoredUser = User &
  Pick<CurrentUser, 'language' | 'noticeSettings' | 'pushId'>;

export type StoredTrip = Omit<Trip, 'passengers' | 'isOpen' | 'fetchedAt'>;

export interface StoredNotice {
  userId: string;
  notice: Notice;
}

/** The records of the fake server's one organisation. */
export class FakeState {
  organisation: Organisation = {
    id: crypto.randomUUID(),
    name: '',
    timezone: 'UTC',
    phone: '',
    maxRideMinutes: 60,
    closureDates: [],
    createdAt: new Date().toISOString(),
  };
  users: StoredUser[] = [];
  passengers: Passenger[] = [];
  routes: Route[] = [];
  trips: StoredTrip[] = [];
  events: VerificationEvent[] = [];
  notices: StoredNotice[] = [];
  mail: CaughtMail[] = [];
  readonly codesByEmail = new Map<
    string,
    { code: string; expiresAt: number }
  >();
  readonly userIdsByToken = new Map<string, string>();
  readonly photosByPassengerId = new Map<string, Blob>();
  readonly faceScoresByClientId = new Map<string, number>();
  /** What POST /faces/match answers. 0 means that the frame holds no face. */
  faceScore = 0.91;
  faceMatchingAvailable = true;
  readonly noticeListeners = new Set<(stored: StoredNotice) => void>();

  findUserByToken(token: string): StoredUser | undefined {
    const userId = this.userIdsByToken.get(token);
    return this.users.find(user => user.id === userId && user.active);
  }
}
