import type {
  DriverStatus,
  Language,
  PaymentMethod,
  RideClass,
  Service,
  Vehicle,
} from '@mobility/domain';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface AccountTables {
  phoneRecords: { phoneHash: string; signupBonusGranted: Generated<boolean> };
  users: {
    id: Generated<string>;
    phone: string | null;
    phoneHash: string;
    name: Generated<string>;
    email: string | null;
    language: Generated<Language>;
    bonusBalance: Generated<number>;
    defaultPayment: Generated<PaymentMethod>;
    notificationsEnabled: Generated<boolean>;
    signupBonusGranted: Generated<boolean>;
    consentedAt: Date | null;
    createdAt: Date;
    deletedAt: Date | null;
  };
  signInCodes: {
    phoneHash: string;
    codeHash: string;
    attemptCount: number;
    sentAt: Date;
    expiresAt: Date;
  };
  sessions: { id: Generated<string>; tokenHash: string; userId: string; expiresAt: Date };
  pushTokens: { token: string; userId: string; sessionId: string };
  photos: { id: Generated<string>; ownerId: string; jpeg: Buffer; createdAt: Date };
  drivers: {
    userId: string;
    sequence: GeneratedAlways<number>;
    status: DriverStatus;
    reason: string | null;
    licenceNo: string;
    licencePhotoId: string;
    portraitPhotoId: string;
    canDriveManual: boolean;
    vehicle: Vehicle;
    online: Generated<boolean>;
    services: Generated<Service[]>;
    classes: Generated<RideClass[]>;
    serviceTypeIds: Generated<string[]>;
    capabilities: Generated<string[]>;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    submittedAt: Date;
  };
  driverPositions: {
    driverId: string;
    gridCell: number;
    lat: number;
    lng: number;
    heading: number | null;
    recordedAt: Date;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
export type DriverRow = Selectable<AccountTables['drivers']>;
