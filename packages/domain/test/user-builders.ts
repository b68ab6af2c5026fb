import type { Driver, User } from '../src/index.ts';

/** A customer with a complete profile and the unspent signup bonus. */
export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    phone: '99112233',
    name: 'Saraa',
    email: null,
    language: 'en',
    role: 'customer',
    bonusBalance: 10_000,
    defaultPayment: 'cash',
    notificationsEnabled: true,
    isProfileComplete: true,
    signupBonusGranted: true,
    createdAt: '2027-01-04T04:00:00.000Z',
    ...overrides,
  };
}

/** An approved taxi driver who is offline. */
export function buildDriver(overrides: Partial<Driver> = {}): Driver {
  return {
    userId: '00000000-0000-4000-8000-000000000002',
    status: 'approved',
    reason: null,
    licenceNo: '1234567',
    licencePhotoId: '00000000-0000-4000-8000-000000000011',
    portraitPhotoId: '00000000-0000-4000-8000-000000000012',
    canDriveManual: false,
    vehicle: {
      model: 'Toyota Prius',
      plate: '1234 УБА',
      colour: 'white',
      seats: 4,
      category: 'car',
      photoId: '00000000-0000-4000-8000-000000000013',
    },
    online: false,
    rating: 4.9,
    services: ['taxi'],
    classes: ['standard'],
    serviceTypeIds: [],
    submittedAt: '2027-01-04T04:00:00.000Z',
    ...overrides,
  };
}
